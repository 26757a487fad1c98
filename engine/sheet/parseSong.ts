import { joined } from '../midi/search';
import type { MidiSong } from '../midi/types';
import { keyName } from '../music/keys';
import { placeChords } from './chords/placeChords';
import { findKey } from './facts/key';
import { chooseNames, namesInFirstTrack } from './facts/names';
import { buildLines } from './lines';
import { readDialects } from './readDialects';
import type { ChordMark, ParsedSong, SongFacts } from './types';
import { readWords } from './words/readWords';

/** Raise it whenever a file would be read differently, so that cached sheets are rebuilt. */
export const PARSED_VERSION = 1;

const DEFAULT_MELODY_CHANNEL = 4;
const UNREADABLE = 'The words and chords in this file could not be read.';

/** Never throws: a song whose sheet cannot be built still plays, with a warning. */
export function parseSong(midi: MidiSong, fileName: string): ParsedSong {
  try {
    return readSheet(midi, fileName);
  } catch {
    return { facts: factsWithoutSheet(midi, fileName), lines: [] };
  }
}

function readSheet(midi: MidiSong, fileName: string): ParsedSong {
  const found = readDialects(midi);
  const trackNames = namesInFirstTrack(found.source, fileName);
  const words = readWords(found.voices, {
    midi,
    names: chooseNames([...found.names, trackNames], fileName),
    hasChords: found.chordTracks.length > 0,
  });
  const chordTracks = [...found.chordTracks, { marks: words.chords }];
  const chords = placeChords(chordTracks, joined(words.lines), midi);
  const hasLyrics = words.lines.length > 0;
  const melodyChannel = found.melodyChannels.find(channel => midi.notes[channel - 1]?.length);
  return {
    facts: {
      ...musicalFacts(midi, chords),
      ...chooseNames([...found.names, words.names, trackNames], fileName),
      format: found.formatOf(hasLyrics),
      hasLyrics,
      melodyChannel: melodyChannel ?? DEFAULT_MELODY_CHANNEL,
      wordsChannel: words.channel,
      warning: midi.warning,
    },
    lines: buildLines(words.lines, chords, midi),
  };
}

function factsWithoutSheet(midi: MidiSong, fileName: string): SongFacts {
  return {
    ...musicalFacts(midi, []),
    ...chooseNames([], fileName),
    format: 'smf',
    hasLyrics: false,
    melodyChannel: DEFAULT_MELODY_CHANNEL,
    wordsChannel: null,
    warning: midi.warning ? `${midi.warning} ${UNREADABLE}` : UNREADABLE,
  };
}

function musicalFacts(midi: MidiSong, chords: ChordMark[]) {
  return {
    bpm: midi.tempo.firstBpm,
    originalKey: keyName(findKey(midi, chords), 'intl'),
    durationMs: midi.durationMs,
    hasChords: chords.length > 0,
  };
}
