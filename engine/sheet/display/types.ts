import type { Chord } from '../../music/types';

/** A chord as it is written at one place of the sheet. */
export interface WrittenChord {
  chord: Chord;
  /** It is marked as sounding from `tick` until `untilTick`. */
  tick: number;
  untilTick: number;
  /** Written already on the line before: shown dimmed and in brackets. */
  repeat: boolean;
}

/** A syllable, or one word of a syllable that holds several. It has no spaces. */
export interface Piece {
  /** Empty in a slot that holds only chords. */
  text: string;
  ems: number;
  tick: number;
  chords: WrittenChord[];
}

export type Word = Piece[];

export interface Bar {
  tick: number;
  endTick: number;
  chords: WrittenChord[];
}

/** A line as far as it can be set out without knowing key, sizes or width. */
export type Phrase = { dueTick: number; endTick: number } & (
  { kind: 'words'; words: Word[]; rightToLeft: boolean } | { kind: 'bars'; bars: Bar[] }
);

export interface Label extends WrittenChord {
  text: string;
  /** The chord size, or less for a name that is wider than the screen. */
  size: number;
  width: number;
}

/** Text that changes colour at once, with the space that follows it. */
export interface Run {
  text: string;
  tick: number;
}

/** Chords and the text from their syllable up to the next chord's. Both start at one edge. */
export interface Segment {
  labels: Label[];
  runs: Run[];
  /** The start of a word that the next segment ends. It keeps to that side, so the word is whole. */
  tail: Run[];
  /** The word goes on after a gap, or on the next row. */
  hyphen: boolean;
}

export interface BarCell {
  tick: number;
  endTick: number;
  width: number;
  /** False for the rest of a bar whose chords need more than a row. */
  barLine: boolean;
  labels: (Label & { left: number })[];
}

/** What a row of words is filled with: a piece of a word, chords, or both. */
export interface Item {
  text: string;
  width: number;
  tick: number;
  /** Each chord by its widest name. */
  labels: Label[];
  startsWord: boolean;
}

/** A bar, or as much of one as a row holds. */
export interface BarPart extends Bar {
  barLine: boolean;
}

/** A row is the same in every key; its segments or cells are made for the key in use. */
interface RowBase {
  height: number;
  /** Each tick at which something in the row starts. */
  cues: number[];
}

export interface WordRow extends RowBase {
  kind: 'words';
  items: Item[];
  /** The first item of the line's next row. */
  next: Item | undefined;
  /** The height of the chords over the words; 0 in a row that has none. */
  wordsTop: number;
  rightToLeft: boolean;
}

export interface BarRow extends RowBase {
  kind: 'bars';
  parts: BarPart[];
  /** What its bars share: less than the sheet's width where they are few. */
  width: number;
}

export type Row = WordRow | BarRow;

export interface PlacedLine {
  /** When it becomes the current line. */
  dueTick: number;
  top: number;
  height: number;
  rows: Row[];
  /** For each row, in rising order, when the eye should be on it. */
  rowTicks: number[];
}

export interface SheetLayout {
  lines: PlacedLine[];
  height: number;
}
