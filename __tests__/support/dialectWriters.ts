import { parseChord } from '../../engine/music/parseChord';
import { BEAT, hex, midiFile, yamahaChord, type MidiBuilder } from './midiBuilder';

export interface WrittenSong {
  /** A syllable that ends a word, other than a line's last, ends in a space. */
  lines: { tick: number; text: string }[][];
  /** Triads and sevenths in letter names, such as "F#m". */
  chords: { tick: number; name: string }[];
}

/** How many ticks early the nth chord is stored. */
export type Lead = (index: number) => number;

const MELODY = 4;
const CURSOR = 31;
const ITALIAN = { C: 'DO', D: 'RE', E: 'MI', F: 'FA', G: 'SOL', A: 'LA', B: 'SI' };

export const inItalian = (name: string) => name.replace(/[A-G]/g, letter => ITALIAN[letter]);

export function wordBox(file: MidiBuilder, tick: number, command: number, text = '') {
  const body = Array.from(text && `${text}\n`, letter => letter.charCodeAt(0));
  return file.sysEx(tick, [...hex('00 20 24 00'), command, ...body, 0xf7]);
}

/** The song's music alone: a triad on each beat, and a melody note for each syllable. */
export function band({ lines, chords }: WrittenSong): MidiBuilder {
  const file = midiFile().tempo(0, 100).track();
  chords.forEach(({ tick, name }, i) => {
    const { root, quality } = parseChord(name)!.chord;
    for (let at = tick; at < (chords[i + 1]?.tick ?? tick + 4 * BEAT); at += BEAT) {
      for (const step of [0, /^m(?!aj)/.test(quality) ? 3 : 4, 7]) {
        file.note(at, 48 + root + step, { length: BEAT - 10, channel: 2 });
      }
    }
  });
  lines.flat().forEach(({ tick }) => file.note(tick, 72, { length: 100, channel: MELODY }));
  return file.track();
}

type WordWriter = (file: MidiBuilder, lines: WrittenSong['lines']) => void;

const asEvents =
  (
    kind: 'lyric' | 'text',
    mark: (text: string, isFirst: boolean, isLast: boolean) => string,
  ): WordWriter =>
  (file, lines) =>
    lines.forEach(line =>
      line.forEach(({ tick, text }, i) =>
        file[kind](tick, mark(text, i === 0, i === line.length - 1)),
      ),
    );

function sweep(file: MidiBuilder, line: WrittenSong['lines'][number]) {
  let lit = 0;
  for (const { tick, text } of line) file.controller(tick, 1, CURSOR, (lit += text.trim().length));
  file.controller(line[line.length - 1].tick + 20, 1, CURSOR, lit + 1);
}

const textOf = (line: WrittenSong['lines'][number]) => line.map(({ text }) => text).join('');

export const WORD_WRITERS = {
  kar(file, lines) {
    file.text(0, '@KMIDI KARAOKE FILE');
    asEvents('text', (text, isFirst) => (isFirst ? `/${text}` : text))(file, lines);
  },
  gmKaraoke: asEvents('lyric', (text, _, isLast) => (isLast ? `${text}\r` : text)),
  hyphenated: asEvents('lyric', (text, _, isLast) =>
    isLast ? `${text} \r` : text.endsWith(' ') ? text : `${text}-`,
  ),
  xf(file, lines) {
    file.track('XFKM').cue(0, `$Lyrc:${MELODY}:0:L1`);
    asEvents('lyric', (text, _, isLast) => text.replace(' ', '^') + (isLast ? '/' : ''))(
      file,
      lines,
    );
  },
  mlive(file, lines) {
    lines.forEach((line, i) => {
      const shown = line[0].tick - 100;
      if (i % 4 === 0)
        lines.slice(i, i + 4).forEach((each, n) => wordBox(file, shown, 4 + n, textOf(each)));
      wordBox(file.controller(shown, 1, CURSOR, 0), shown, 8);
      sweep(file, line);
    });
  },
  solton(file, lines) {
    for (const line of lines) {
      const shown = line[0].tick - 100;
      sweep(file.lyric(shown, `<${textOf(line)}`).controller(shown, 1, CURSOR, 0), line);
    }
  },
} satisfies Record<string, WordWriter>;

export const CHORD_WRITERS = {
  xf: (file, tick, name) => file.xfChord(tick, name),
  yamahaSysEx: (file, tick, name) =>
    file.sysEx(tick, [...hex('43 7E 02'), ...yamahaChord(name), 0xf7]),
  yamahaKeyboard: (file, tick, name) =>
    file.meta(tick, 0x7f, [...hex('43 76 1A 03'), ...yamahaChord(name)]),
  mlive: (file, tick, name) => wordBox(file, tick, 1, name),
  solton: (file, tick, name) => file.lyric(tick, `%${name}`),
  soltonItalian: (file, tick, name) =>
    file.lyric(tick, `%${inItalian(name).replace(/m(?!aj)/, '-')}\0`),
  markers: (file, tick, name) => file.marker(tick, name),
  italianMarkers: (file, tick, name) => file.marker(tick, inItalian(name)),
  text: (file, tick, name) => file.text(tick, name),
  lyricTrack: (file, tick, name) => file.lyric(tick, `${name} `),
} satisfies Record<string, (file: MidiBuilder, tick: number, name: string) => unknown>;

export function writeSong(
  song: WrittenSong,
  words: keyof typeof WORD_WRITERS,
  chords: keyof typeof CHORD_WRITERS,
  lead: Lead = () => 0,
): MidiBuilder {
  const file = band(song);
  song.chords.forEach(({ tick, name }, i) => CHORD_WRITERS[chords](file, tick - lead(i), name));
  WORD_WRITERS[words](file.track(), song.lines);
  return file;
}
