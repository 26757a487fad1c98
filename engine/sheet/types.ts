import type { Chord } from '../music/types';

export interface Syllable {
  tick: number;
  /** With its own spaces: a line's syllables, joined as they are, give its text. */
  text: string;
}

export interface ChordMark extends Chord {
  tick: number;
}

export interface Line {
  startTick: number;
  endTick: number;
  syllables: Syllable[];
  chords: ChordMark[];
  instrumental: boolean;
}

export type SongFormat = 'smf' | 'kar' | 'xf' | 'mlive' | 'solton' | 'gm_karaoke';

/** What a file says of itself. Channels are 1 to 16. */
export interface SongFacts {
  title: string;
  artist: string | null;
  format: SongFormat;
  bpm: number;
  /** In letters, such as "Am". */
  originalKey: string;
  durationMs: number;
  hasLyrics: boolean;
  hasChords: boolean;
  melodyChannel: number;
  /** The channel whose notes follow the words, if one does. */
  wordsChannel: number | null;
  warning: string | null;
}

export interface ParsedSong {
  facts: SongFacts;
  lines: Line[];
}

/** Views read the playing position from here, so that it never passes through React state. */
export interface SheetClock {
  /** The tick being heard now, with the sheet delay applied. */
  tick(): number;
  isRunning(): boolean;
  /** Fires on Play, Stop, a seek and a tempo change; not as time passes. */
  subscribe(listener: () => void): () => void;
}
