import { isNoChord } from '../../music/chords';
import { parseChordNames } from '../../music/parseChord';
import type { TextEvent, TextStream } from '../source';
import { countOf, median, sampleOf } from '../stats';
import type { ChordMark } from '../types';
import { isCaption } from '../words/notSung';
import type { ChordTrack, Dialect } from './types';

/** The share of a stream that must be chord names. Sung syllables often look like them. */
const MIN_SHARE: Partial<Record<TextStream['kind'], number>> = {
  marker: 0.5,
  text: 0.5,
  lyrics: 0.9,
};
const REHEARSAL_LETTER = /^[A-H][1-5]?$/;
/** So many events are tried first, which turns nearly every stream of words away cheaply. */
const TRIAL_SIZE = 12;

interface Found {
  event: TextEvent;
  name: string;
  mark: ChordMark;
}

/** QMidi puts "%" before a name. */
const nameIn = (text: string) => text.trim().replace(/^%/, '');

function chordTrack({ kind, events }: TextStream, ticksPerBeat: number): ChordTrack | [] {
  const minShare = MIN_SHARE[kind];
  if (!minShare) return [];
  const timed = events.filter(({ tick }) => tick > 0);
  const trial = sampleOf(timed, TRIAL_SIZE);
  if (trial !== timed && chordsIn(trial).length < (minShare / 3) * TRIAL_SIZE) return [];

  const found = chordsIn(events);
  if (found.length === 0) return [];
  const said = timed.filter(({ text }) => !/^\s*([@*]|%[-+]|$)/.test(text));
  const rivals = countOf(said, ({ text }) => !isCaption(text));
  if (countOf(found, ({ event }) => event.tick > 0) < minShare * rivals) return [];
  if (!readsAsHarmony(found, kind, ticksPerBeat)) return [];
  return {
    marks: found.map(({ mark }) => mark),
    usualLead: 0,
    events: kind === 'lyrics' ? events : found.map(({ event }) => event),
  };
}

function chordsIn(events: TextEvent[]): Found[] {
  // A stream of chord names tells chardet nothing, and its only high bytes are Latin-1's ø and °.
  const names = events.map(({ text, raw }) => nameIn(/^[ -~ø°º]*$/.test(raw) ? raw : text));
  return parseChordNames(names, ['letters', 'italian', 'german']).flatMap((reading, i) => {
    const event = events[i]!;
    return reading?.isWhole
      ? { event, name: names[i]!, mark: { tick: event.tick, ...reading.chord } }
      : [];
  });
}

/** Rehearsal letters, key changes and sung note names all parse as chords, but move differently. */
function readsAsHarmony(found: Found[], kind: TextStream['kind'], ticksPerBeat: number): boolean {
  const chords = found.filter(({ mark }) => !isNoChord(mark));
  const names = [...new Set(chords.map(({ name }) => name))];
  const ticks = [...new Set(chords.map(({ mark }) => mark.tick))];
  if (names.length < 2 || ticks.length < 2) return false;
  const beatsApart = median(ticks.slice(1).map((tick, i) => tick - ticks[i]!)) / ticksPerBeat;

  const isUnmistakable = ({ name, mark }: Found) =>
    (mark.quality !== '' || mark.bass !== null) &&
    !REHEARSAL_LETTER.test(name) &&
    (kind === 'marker' || /^[A-G][#b]?\s*m|[\d/|]|dim|aug|sus/.test(name) || /^[a-g]m$/.test(name));
  if (isAlphabetical(names)) return false;
  if (chords.some(isUnmistakable)) return beatsApart <= 32;

  const couldBeSung =
    kind !== 'marker' && (names.length < 3 || /^..[^#b]|^.[a-z]/i.test(names[0]!));
  return !couldBeSung && ticks.length >= 3 && beatsApart >= 2 && beatsApart <= 8;
}

/** Whether each new letter is the next one, as in A, B, A2, C. */
function isAlphabetical(names: string[]): boolean {
  if (!names.every(name => /^[A-H]\d?$/.test(name))) return false;
  const letters = [...new Set(names.map(name => name.charAt(0)))].join('');
  return letters.startsWith('AB') || 'ABCDEFGH'.includes(letters);
}

/** Chord names with no prefix, in markers, text events (Generalmusic's too) or lyric events. */
export const plainChords: Dialect = {
  chords: ({ midi, streams }) =>
    streams
      .flatMap(stream => chordTrack(stream, midi.ticksPerBeat))
      .sort((a, b) => b.marks.length - a.marks.length),
};
