import type { MidiEvent } from 'midi-file';

/** An event as `midi-file` gives it (channels 0 to 15), with its time from the song's start. */
export type TimedEvent = MidiEvent & { tick: number };

export interface Note {
  tick: number;
  endTick: number;
  pitch: number;
}

export interface TempoMap {
  /** The first tempo, to a hundredth of a beat per minute. */
  firstBpm: number;
  /** Milliseconds at the written tempo. */
  msAt(tick: number): number;
  tickAt(ms: number): number;
}

/** Bars are numbered from 0 and follow the file's time signatures. */
export interface BarMap {
  barAt(tick: number): number;
  startOf(bar: number): number;
}

export interface MidiSong {
  ticksPerBeat: number;
  /** Each track's events, in file order. They are read from the file's bytes when first asked for. */
  readonly tracks: TimedEvent[][];
  trackHasNotes: boolean[];
  /** Each track's meta events and SysEx, and its controller 31, which karaoke files time words by. */
  annotations: TimedEvent[][];
  /** Tempos, time signatures and key signatures, in order of time. */
  signatures: TimedEvent[];
  /** Yamaha's XFIH and XFKM chunks, which follow the tracks; empty when absent. */
  xfChunks: { information: TimedEvent[]; karaoke: TimedEvent[] };
  /** Sixteen lists, channel 1 first, each in order of onset. */
  notes: Note[][];
  /** For each of the sixteen, whether it holds drums when its first note sounds. */
  drums: boolean[];
  tempo: TempoMap;
  bars: BarMap;
  endTick: number;
  durationMs: number;
  /** What was lost from a damaged file, in words for the user. */
  warning: string | null;
}
