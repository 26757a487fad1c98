import type { MidiEvent } from 'midi-file';

export const BEAT = 480;
export const EIGHTH = BEAT / 2;

/** A chord as the score writes it: "G/B" has the root "G" and the bass "B". */
export interface Harmony {
  root: string;
  quality: keyof typeof INTERVALS;
  bass: string;
}

export interface Phrase {
  /** Bars apart by "|"; two chords in a bar share it equally. */
  chords: string;
  /** Notes as "e4:3" (three eighths; one if not given) and rests as "r". */
  tune: string;
  /** Eighths by which the tune starts ahead of its first bar. */
  pickup?: number;
  /** Syllables apart by "-", one to a note. Without words the tune is played by the soloist. */
  words?: string;
}

/** 1 is sparse, 2 brings in the rhythm section, 3 is the whole band. */
export type Energy = 1 | 2 | 3;

export interface Part {
  energy: Energy;
  phrases: Phrase[];
}

/** One chord's time, as the band sees it. */
export interface Span {
  tick: number;
  length: number;
  harmony: Harmony;
  energy: Energy;
}

export interface Bar {
  tick: number;
  energy: Energy;
  opensPart: boolean;
  closesPart: boolean;
}

export interface Sound {
  channel: number;
  tick: number;
  length: number;
  pitch: number;
  velocity: number;
}

export interface Instrument {
  name: string;
  channel: number;
  program: number;
  volume: number;
  pan: number;
  reverb: number;
}

export interface SungSyllable {
  tick: number;
  text: string;
  opensLine: boolean;
  closesWord: boolean;
  closesLine: boolean;
}

export type Placed = [tick: number, event: MidiEvent];

export interface Score {
  fileName: string;
  title: string;
  bpm: number;
  beatsPerBar: number;
  keySignature: { key: number; scale: 0 | 1 };
  parts: Part[];
  instruments: Instrument[];
  /** The accompaniment. It does not get the last bar, which the whole band holds. */
  accompany(spans: Span[], bars: Bar[]): Sound[];
  /** The words and chords, in the song's dialect. */
  annotate(spans: Span[], syllables: SungSyllable[]): Placed[];
}

export const CHANNELS = { keys: 1, bass: 2, guitar: 3, melody: 4, solo: 5, strings: 6, drums: 10 };

export const INTERVALS = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  '7': [0, 4, 7, 10],
  m7: [0, 3, 7, 10],
  sus4: [0, 5, 7],
};

export const LETTERS = 'CDEFGAB';
const SEMITONES = [0, 2, 4, 5, 7, 9, 11];

export const accidentalOf = (note: string) => ({ '#': 1, b: -1 })[note.slice(1)] ?? 0;

export const pitchClassOf = (note: string) =>
  (SEMITONES[LETTERS.indexOf(note.charAt(0).toUpperCase())]! + accidentalOf(note) + 12) % 12;

/** The same phrases with a verse's words. */
export const sungTo = (phrases: Phrase[], lines: string[]): Phrase[] =>
  phrases.map((phrase, index) => ({ ...phrase, words: lines[index] }));
