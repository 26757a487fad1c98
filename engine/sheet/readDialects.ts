import type { MidiSong } from '../midi/types';
import { DIALECTS } from './dialects';
import type { ChordTrack, Names, Voice } from './dialects/types';
import { openSource, withoutEvents, type Source } from './source';
import type { SongFormat } from './types';

/** All that the dialects find in a file, each list in their order. */
export interface Findings {
  source: Source;
  chordTracks: ChordTrack[];
  voices: Voice[];
  names: Names[];
  melodyChannels: number[];
  /** Words may turn out to be only credits, and then they give the song no format. */
  formatOf(hasLyrics: boolean): SongFormat;
}

export function readDialects(midi: MidiSong): Findings {
  const source = openSource(
    midi,
    streams => DIALECTS.flatMap(dialect => dialect.charset?.(streams) ?? [])[0],
  );
  const chords = DIALECTS.map(dialect =>
    (dialect.chords?.(source) ?? []).filter(track => track.marks.length > 0),
  );
  const chordTracks = chords.flat();

  let unread = withoutEvents(
    source,
    chordTracks.flatMap(track => track.events ?? []),
  );
  const words = DIALECTS.map(dialect => {
    const tracks = (dialect.words?.(unread) ?? []).filter(track => track.voice.length > 0);
    const read = new Set(tracks.map(track => track.stream));
    unread = { ...unread, streams: unread.streams.filter(stream => !read.has(stream)) };
    return tracks;
  });

  return {
    source,
    chordTracks,
    voices: words.flat().map(track => track.voice),
    names: DIALECTS.flatMap(dialect => dialect.names?.(source) ?? []),
    melodyChannels: DIALECTS.flatMap(dialect => dialect.melodyChannels?.(source) ?? []),
    formatOf: hasLyrics =>
      DIALECTS.find(
        ({ format }, i) => format && (chords[i]!.length > 0 || (hasLyrics && words[i]!.length > 0)),
      )?.format ?? 'smf',
  };
}
