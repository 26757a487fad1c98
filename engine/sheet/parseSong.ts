import type { MidiSong } from '../midi/types';
import type { ParsedSong } from './types';

/** Raise it whenever a file would be read differently, so that cached sheets are rebuilt. */
export const PARSED_VERSION = 1;

export function parseSong(midi: MidiSong, fileName: string): ParsedSong {
  return {
    facts: {
      title: fileName.replace(/\.[^.]*$/, ''),
      artist: null,
      format: 'smf',
      bpm: midi.tempo.firstBpm,
      originalKey: 'C',
      durationMs: midi.durationMs,
      hasLyrics: false,
      hasChords: false,
      melodyChannel: 4,
      wordsChannel: null,
      warning: midi.warning,
    },
    lines: [],
  };
}
