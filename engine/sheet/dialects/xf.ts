import { byTick, lastUpTo, tickOf } from '../../midi/search';
import { yamahaChords } from '../chords/yamahaBytes';
import { eventsStarting, messagesOf, streamsOfKind, type TextStream } from '../source';
import { readMarks } from '../words/marks';
import type { Dialect, Voice } from './types';

const CHORD = [0x43, 0x7b, 0x01];
const GUIDE_TRACK = [0x43, 0x7b, 0x0c];
const NOT_SUNG = '&x';
const CHARSETS: Record<string, string | undefined> = {
  L1: 'windows-1252',
  JP: 'shift_jis',
  B5: 'big5',
  CY: 'koi8-r',
};

/** The fields of a header such as "$Lyrc:1,2:100:L1"; none if the file lacks it. */
function header(streams: TextStream[], kind: 'cuePoint' | 'text', name: string): string[] {
  const [event] = eventsStarting(streams, kind, `${name}:`);
  return event?.text.split(':').map(field => field.trim()) ?? [];
}

const lyricsHeader = (streams: TextStream[]) => header(streams, 'cuePoint', '$Lyrc');
const isJapanese = (streams: TextStream[]) => lyricsHeader(streams)[3] === 'JP';

/** Japanese names carry their reading in brackets. */
const withoutReading = (name?: string) => name?.replace(/[(（][\u3040-\u30ff\s]+[)）]\/?/g, '');

function voiceOf({ events }: TextStream, streams: TextStream[]): Voice {
  const singers = eventsStarting(streams, 'cuePoint', '&').sort(byTick);
  const isSung = (tick: number) => lastUpTo(singers, tick, tickOf)?.text !== NOT_SUNG;
  // "%" offers a break to small screens. In Japanese, brackets hold a reading, and plain spaces
  // make room for it.
  const hidden = isJapanese(streams) ? /%|\([^)]*\)|^ +$/g : /%/g;
  const pieces = events.map(({ tick, text }) => ({
    tick,
    text: isSung(tick) ? text.replace(hidden, '') : '\n',
  }));
  return readMarks(pieces, { hasEscapes: true, isMarked: true });
}

/** Yamaha XF: chords in sequencer-specific events, and words in a track or a chunk of their own. */
export const xf: Dialect = {
  format: 'xf',

  charset: streams =>
    CHARSETS[lyricsHeader(streams)[3] ?? header(streams, 'text', 'XFln')[1] ?? ''],

  chords: source => [{ marks: yamahaChords(messagesOf(source, 'sequencerSpecific', CHORD)) }],

  words({ streams }) {
    const hasHeader = lyricsHeader(streams).length > 0;
    return streamsOfKind(streams, 'lyrics')
      .filter(({ track }) => hasHeader || track === 'XFKM')
      .map(stream => ({ stream, voice: voiceOf(stream, streams) }));
  },

  names({ streams }) {
    const local = header(streams, 'text', 'XFln');
    const performers = [local[6], header(streams, 'text', 'XFhd')[10]];
    return {
      title: withoutReading(local[2]),
      artist: withoutReading(performers.find(name => name && name !== '-')),
    };
  },

  melodyChannels: source => [
    ...(lyricsHeader(source.streams)[1]?.split(',').map(Number) ?? []),
    ...(messagesOf(source, 'sequencerSpecific', GUIDE_TRACK)[0]?.data.slice(0, 1) ?? []),
  ],
};
