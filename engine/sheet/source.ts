import { startsWith } from '../midi/bytes';
import { byTick } from '../midi/search';
import type { MidiSong, TimedEvent } from '../midi/types';
import { songDecoder, type Decode } from './charset';

const STREAM_KINDS = ['lyrics', 'text', 'marker', 'cuePoint', 'trackName'] as const;
export type StreamKind = (typeof STREAM_KINDS)[number];

export interface TextEvent {
  tick: number;
  text: string;
  /** Undecoded, one character per byte. */
  raw: string;
}

/** The text events of one kind in one track. Dialects judge whole streams, never single events. */
export interface TextStream {
  kind: StreamKind;
  /** An index into the song's tracks, or one of Yamaha's chunks. */
  track: number | 'XFIH' | 'XFKM';
  events: TextEvent[];
}

/** What a dialect reads from. */
export interface Source {
  midi: MidiSong;
  streams: TextStream[];
  decode: Decode;
}

export interface Message {
  tick: number;
  /** What follows the prefix that was asked for. */
  data: number[];
}

export function openSource(
  midi: MidiSong,
  declaredCharset: (undecoded: TextStream[]) => string | undefined,
): Source {
  const streams = [
    ...streamsOf(midi.xfChunks.karaoke, 'XFKM'),
    ...streamsOf(midi.xfChunks.information, 'XFIH'),
    ...midi.annotations.flatMap(streamsOf),
  ];
  const rawsOf = (stream: TextStream) => stream.events.map(event => event.raw);
  const longestFirst = streams.map(s => rawsOf(s).join('')).sort((a, b) => b.length - a.length);
  const decode = songDecoder(declaredCharset(streams), longestFirst);
  for (const stream of streams) {
    decode(rawsOf(stream)).forEach((text, i) => {
      stream.events[i]!.text = text.includes('\0') ? text.replace(/\0/g, '') : text;
    });
  }
  return { midi, streams, decode };
}

function streamsOf(annotations: TimedEvent[], track: TextStream['track']): TextStream[] {
  const byKind: Partial<Record<string, TextEvent[]>> = {};
  for (const event of annotations) {
    if (!('text' in event)) continue;
    (byKind[event.type] ??= []).push({ tick: event.tick, text: event.text, raw: event.text });
  }
  return STREAM_KINDS.flatMap(kind => {
    const events = byKind[kind];
    return events ? { kind, track, events } : [];
  });
}

export function streamsOfKind(streams: TextStream[], kind: StreamKind): TextStream[] {
  return streams.filter(stream => stream.kind === kind);
}

export function eventsOfKind(streams: TextStream[], kind: StreamKind): TextEvent[] {
  return ([] as TextEvent[]).concat(...streamsOfKind(streams, kind).map(({ events }) => events));
}

export function withoutEvents(source: Source, taken: TextEvent[]): Source {
  if (taken.length === 0) return source;
  const gone = new Set(taken);
  const streams = source.streams.map(stream => ({
    ...stream,
    events: stream.events.filter(event => !gone.has(event)),
  }));
  return { ...source, streams };
}

/** A maker's own messages, from all tracks in order of time. */
export function messagesOf(
  { annotations, xfChunks }: MidiSong,
  type: 'sysEx' | 'sequencerSpecific',
  prefix: number[],
): Message[] {
  const messages: Message[] = [];
  for (const track of [...annotations, xfChunks.information, xfChunks.karaoke]) {
    for (let i = 0; i < track.length; i++) {
      const event = track[i]!;
      if (event.type === type && startsWith(event.data, prefix)) {
        messages.push({ tick: event.tick, data: Array.from(event.data).slice(prefix.length) });
      }
    }
  }
  return messages.sort(byTick);
}
