import { isNoChord } from '../../music/chords';
import { parseChordNames, type NoteNames } from '../../music/parseChord';
import type { StreamKind, TextEvent, TextStream } from '../source';
import { countOf, median, sampleOf } from '../stats';
import type { ChordMark } from '../types';
import { isCaption } from '../words/notSung';
import type { ChordTrack, Dialect } from './types';

interface Carrier {
  /** The share of the stream that must be chord names. */
  minShare: number;
  namings: NoteNames[];
}

/** "La", "mi" and "do" are sung all the time, so Italian names count only in markers. */
const CARRIERS: Partial<Record<StreamKind, Carrier>> = {
  marker: { minShare: 0.5, namings: ['letters', 'italian', 'german'] },
  text: { minShare: 0.5, namings: ['letters', 'german'] },
  lyrics: { minShare: 0.9, namings: ['letters', 'german'] },
};
/** So many events are tried first, which turns nearly every stream of words away cheaply. */
const TRIAL_SIZE = 12;
const NOT_SAID = /^\s*([@*]|%[-+]|$)/;
/** These have a quality as chords, but are also rehearsal letters or words. */
const AMBIGUOUS = /^([A-H][1-5]|[dg]o)$/i;

interface Found {
  event: TextEvent;
  name: string;
  mark: ChordMark;
}

function chordTrack({ kind, events }: TextStream, ticksPerBeat: number): ChordTrack | [] {
  const carrier = CARRIERS[kind];
  if (!carrier) return [];
  const timed = events.filter(({ tick }) => tick > 0);
  const trial = sampleOf(timed, TRIAL_SIZE);
  if (chordsIn(trial, carrier).length < (carrier.minShare / 3) * trial.length) return [];

  const found = chordsIn(events, carrier);
  const said = countOf(timed, ({ text }) => !NOT_SAID.test(text) && !isCaption(text));
  if (countOf(found, ({ event }) => event.tick > 0) < carrier.minShare * said) return [];
  if (!movesAsHarmony(found, kind, ticksPerBeat)) return [];
  return {
    marks: found.map(({ mark }) => mark),
    usualLead: 0,
    events: kind === 'lyrics' ? events : found.map(({ event }) => event),
  };
}

function chordsIn(events: TextEvent[], { namings }: Carrier): Found[] {
  // Chord names tell chardet nothing, and their only high bytes are Latin-1's ø and °.
  const texts = events.map(({ text, raw }) => (/^[ -~ø°º]*$/.test(raw) ? raw : text));
  // QMidi puts "%" before a name.
  const names = texts.map(text => text.trim().replace(/^%/, ''));
  return parseChordNames(names, namings).flatMap((reading, i) => {
    const event = events[i]!;
    if (!reading?.isWhole) return [];
    return { event, name: names[i]!, mark: { tick: event.tick, ...reading.chord } };
  });
}

/** Rehearsal letters, key changes and sung note names all parse as chords, but move differently. */
function movesAsHarmony(found: Found[], kind: StreamKind, ticksPerBeat: number): boolean {
  const chords = found.filter(({ mark }) => !isNoChord(mark));
  const names = [...new Set(chords.map(({ name }) => name))];
  const ticks = [...new Set(chords.map(({ mark }) => mark.tick))];
  if (names.length < (kind === 'lyrics' ? 3 : 2) || ticks.length < 2) return false;
  if (isAlphabetical(names)) return false;

  const beatsApart = median(ticks.slice(1).map((tick, i) => tick - ticks[i]!)) / ticksPerBeat;
  const isUnmistakable = ({ name, mark }: Found) =>
    (mark.quality !== '' || mark.bass !== null) && !AMBIGUOUS.test(name);
  if (chords.some(isUnmistakable)) return beatsApart <= 32;
  return ticks.length >= 3 && beatsApart >= 2 && beatsApart <= 8;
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
