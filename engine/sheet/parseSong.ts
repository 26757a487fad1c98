import { joined } from '../midi/search';
import type { MidiSong } from '../midi/types';
import { keyName } from '../music/keys';
import { placeChords } from './chords/placeChords';
import { DIALECTS } from './dialects';
import { findKey } from './facts/key';
import { chooseNames, namesInFirstTrack } from './facts/names';
import { buildLines } from './lines';
import { openSource, withoutEvents, type TextStream } from './source';
import type { ParsedSong, SongFacts } from './types';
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
    const warning = midi.warning ? `${midi.warning} ${UNREADABLE}` : UNREADABLE;
    return { facts: { ...factsWithoutSheet(midi, fileName), warning }, lines: [] };
  }
}

function readSheet(midi: MidiSong, fileName: string): ParsedSong {
  const source = openSource(midi, declaredCharset);
  const chordTracks = DIALECTS.map(dialect => dialect.chords?.(source) ?? []);
  const chordEvents = chordTracks.flat().flatMap(track => track.events ?? []);
  const rest = withoutEvents(source, chordEvents);
  const voices = DIALECTS.map(dialect => dialect.voices?.(rest) ?? []);

  const declared = DIALECTS.flatMap(dialect => dialect.names?.(source) ?? []);
  const trackNames = namesInFirstTrack(source, fileName);
  const names = chooseNames([...declared, trackNames], fileName);
  const hasChords = chordTracks.flat().some(track => track.marks.length > 0);
  const words = readWords(voices.flat(), { midi, names, hasChords });
  const typedChords = { marks: words.chords };
  const chords = placeChords([...chordTracks.flat(), typedChords], joined(words.lines), midi);

  const hasLyrics = words.lines.length > 0;
  const format = DIALECTS.find(
    (dialect, i) =>
      dialect.format &&
      (chordTracks[i]!.some(track => track.marks.length > 0) ||
        (hasLyrics && voices[i]!.some(voice => voice.length > 0))),
  )?.format;
  const melodyChannel = DIALECTS.flatMap(dialect => dialect.melodyChannels?.(source) ?? []).find(
    channel => midi.notes[channel - 1]?.length,
  );
  return {
    facts: {
      ...chooseNames([...declared, words.names, trackNames], fileName),
      format: format ?? 'smf',
      bpm: midi.tempo.firstBpm,
      originalKey: keyName(findKey(midi, chords), 'intl'),
      durationMs: midi.durationMs,
      hasLyrics,
      hasChords: chords.length > 0,
      melodyChannel: melodyChannel ?? DEFAULT_MELODY_CHANNEL,
      wordsChannel: words.channel,
      warning: midi.warning,
    },
    lines: buildLines(words.lines, chords, midi),
  };
}

function declaredCharset(streams: TextStream[]): string | undefined {
  return DIALECTS.flatMap(dialect => dialect.charset?.(streams) ?? [])[0];
}

function factsWithoutSheet(midi: MidiSong, fileName: string): Omit<SongFacts, 'warning'> {
  return {
    ...chooseNames([], fileName),
    format: 'smf',
    bpm: midi.tempo.firstBpm,
    originalKey: keyName(findKey(midi, []), 'intl'),
    durationMs: midi.durationMs,
    hasLyrics: false,
    hasChords: false,
    melodyChannel: DEFAULT_MELODY_CHANNEL,
    wordsChannel: null,
  };
}
