import {
  BEAT,
  CHANNELS,
  EIGHTH,
  INTERVALS,
  pitchClassOf,
  type Bar,
  type Harmony,
  type Phrase,
  type Score,
  type Sound,
  type Span,
  type SungSyllable,
} from './score';

function harmonyOf(name: string): Harmony {
  const [, root, quality = '', bass] = /^([A-G][#b]?)([^/]*)(?:\/(.+))?$/.exec(name) ?? [];
  if (!root || !(quality in INTERVALS)) throw new Error(`The band cannot play ${name}.`);
  return { root, quality: quality as Harmony['quality'], bass: bass ?? root };
}

function tuneOf({ tune, words, pickup = 0 }: Phrase, start: number, end: number): Sound[] {
  const channel = words ? CHANNELS.melody : CHANNELS.solo;
  const sounds: Sound[] = [];
  let tick = start - pickup * EIGHTH;
  for (const token of tune.split(/[ |]+/)) {
    const [name = '', eighths = '1'] = token.split(':');
    const length = Number(eighths) * EIGHTH;
    if (name !== 'r') {
      const pitch = pitchClassOf(name.slice(0, -1)) + 12 * (Number(name.slice(-1)) + 1);
      sounds.push({ channel, tick, length: length - 20, pitch, velocity: length > BEAT ? 96 : 88 });
    }
    tick += length;
  }
  if (tick !== end) throw new Error(`The tune "${tune}" does not fill its bars.`);
  return sounds;
}

function syllablesOf(words: string, tune: Sound[]): SungSyllable[] {
  const pieces = words.split(/(?<=[- ])/);
  if (pieces.length !== tune.length) throw new Error(`"${words}" does not fit its tune.`);
  return pieces.map((piece, index) => ({
    tick: tune[index]!.tick,
    text: piece.replace(/[- ]$/, ''),
    opensLine: index === 0,
    closesWord: piece.endsWith(' '),
    closesLine: index === pieces.length - 1,
  }));
}

/** Gives every bar, chord, note of the tune and syllable its tick. */
export function layOut({ parts, beatsPerBar }: Score) {
  const barLength = beatsPerBar * BEAT;
  const bars: Bar[] = [];
  const spans: Span[] = [];
  const tune: Sound[] = [];
  const syllables: SungSyllable[] = [];
  const now = () => bars.length * barLength;

  for (const { energy, phrases } of parts) {
    const partStart = now();
    for (const phrase of phrases) {
      const phraseStart = now();
      for (const bar of phrase.chords.split('|')) {
        const names = bar.trim().split(' ');
        const length = barLength / names.length;
        names.forEach((name, index) =>
          spans.push({ tick: now() + index * length, length, harmony: harmonyOf(name), energy }),
        );
        bars.push({ tick: now(), energy, opensPart: now() === partStart, closesPart: false });
      }
      const notes = tuneOf(phrase, phraseStart, now());
      tune.push(...notes);
      if (phrase.words) syllables.push(...syllablesOf(phrase.words, notes));
    }
    bars.at(-1)!.closesPart = true;
  }
  return { bars, spans, tune, syllables };
}
