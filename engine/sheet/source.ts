import { startsWith } from '../midi/bytes';
import { byTick } from '../midi/search';
import type { MidiSong, TimedEvent } from '../midi/types';
import { isPlain, songDecoder, type Decode } from './charset';

const STREAM_KINDS = ['lyrics', 'text', 'marker', 'cuePoint', 'trackName'] as const;
/** A longer text is a document, not something to sing at one moment. */
const MAX_TEXT_LENGTH = 1000;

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
  /** Makers' own messages, for `messagesOf`. */
  messages: Record<'sysEx' | 'sequencerSpecific', { tick: number; data: ArrayLike<number> }[]>;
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
  const streams: TextStream[] = [];
  const messages: Source['messages'] = { sysEx: [], sequencerSpecific: [] };
  function collect(annotations: TimedEvent[], track: TextStream['track']): void {
    const byKind: Partial<Record<string, TextEvent[]>> = {};
    for (let i = 0; i < annotations.length; i++) {
      const event = annotations[i]!;
      const { type, tick } = event;
      if (type === 'sysEx' || type === 'sequencerSpecific') {
        messages[type].push({ tick, data: event.data });
      } else if ('text' in event && event.text.length <= MAX_TEXT_LENGTH) {
        (byKind[type] ??= []).push({ tick, text: event.text, raw: event.text });
      }
    }
    for (const kind of STREAM_KINDS) {
      if (byKind[kind]) streams.push({ kind, track, events: byKind[kind] });
    }
  }
  collect(midi.xfChunks.karaoke, 'XFKM');
  collect(midi.xfChunks.information, 'XFIH');
  midi.annotations.forEach(collect);

  const raws = streams.map(({ events }) => events.map(event => event.raw));
  const wholes = raws.map(parts => parts.join(''));
  const decode = songDecoder(declaredCharset(streams), wholes);
  streams.forEach(({ events }, n) => {
    if (isPlain(wholes[n]!)) return;
    decode(raws[n]!).forEach((text, i) => (events[i]!.text = text));
  });
  return { midi, streams, messages, decode };
}

export function streamsOfKind(streams: TextStream[], kind: StreamKind): TextStream[] {
  return streams.filter(stream => stream.kind === kind);
}

/** The events of a kind whose text starts with a sign. */
export function eventsStarting(streams: TextStream[], kind: StreamKind, sign: string): TextEvent[] {
  return streamsOfKind(streams, kind).flatMap(({ events }) =>
    events.filter(({ text }) => text[0] === sign[0] && text.startsWith(sign)),
  );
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
  { messages }: Source,
  type: keyof Source['messages'],
  prefix: number[],
): Message[] {
  return messages[type]
    .filter(({ data }) => startsWith(data, prefix))
    .map(({ tick, data }) => ({ tick, data: bytesFrom(data, prefix.length) }))
    .sort(byTick);
}

function bytesFrom(data: ArrayLike<number>, start: number): number[] {
  const bytes: number[] = [];
  for (let i = start; i < data.length; i++) bytes.push(data[i]!);
  return bytes;
}
