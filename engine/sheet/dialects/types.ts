import type { Source, TextEvent, TextStream } from '../source';
import type { ChordMark, SongFormat, Syllable } from '../types';

export interface ChordTrack {
  /** At the ticks where the file stores them. */
  marks: ChordMark[];
  /**
   * Set where a dialect may store chords ahead of the music, so that the lead is measured against
   * the notes. This many beats are assumed when the notes cannot tell.
   */
  usualLead?: number;
  /** The text events that held these chords, which are then not read as words. */
  events?: TextEvent[];
}

/** One copy of the words, free of the dialect's control characters; "\n" breaks a line. */
export type Voice = Syllable[];

export interface WordTrack {
  voice: Voice;
  /** The stream that held the words, which no later dialect then reads. */
  stream?: TextStream;
}

export interface Names {
  title?: string;
  artist?: string | null;
}

/** One way of storing words or chords. Each reader gives nothing for a file that lacks its signs. */
export interface Dialect {
  /** The song's format, when this dialect finds words or chords in it. */
  format?: SongFormat;
  /** A label for `TextDecoder`, from streams that are not yet decoded. */
  charset?(streams: TextStream[]): string | undefined;
  chords?(source: Source): ChordTrack[];
  words?(source: Source): WordTrack[];
  names?(source: Source): Names;
  /** The channels (1 to 16) that the file names as its melody, best first. */
  melodyChannels?(source: Source): number[];
}
