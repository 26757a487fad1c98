import type { MidiEvent } from 'midi-file';
import { byTick } from './search';
import type { Note, TimedEvent } from './types';

const CHANNELS = 16;
const PITCHES = 128;
const BANK_SELECT = 0;
const CURSOR = 31;

function timed(event: MidiEvent, tick: number): TimedEvent {
  const timedEvent = event as TimedEvent;
  timedEvent.tick = tick;
  return timedEvent;
}

/** What one pass over a song's events keeps of them. It runs on every file of a library's scan. */
export class Survey {
  readonly annotations: TimedEvent[][] = [];
  readonly notes: Note[][] = Array.from({ length: CHANNELS }, () => []);
  readonly trackHasNotes: boolean[] = [];
  /** Bank selects, program changes and SysEx: all that can turn a channel into drums. */
  readonly setup: TimedEvent[] = [];
  readonly signatures: TimedEvent[] = [];
  lastTick = 0;
  /** When the last note starts or ends, or the last lyric is shown. */
  lastHeard = 0;
  /** Channels that several tracks play on, whose notes are therefore out of order. */
  private readonly shared = new Set<number>();
  /** By channel and pitch. Shared by the tracks, as some files end a note in another track. */
  private readonly sounding = new Array<Note | undefined>(CHANNELS * PITCHES).fill(undefined);

  addTrack(runs: Uint8Array[], parse: (run: Uint8Array) => MidiEvent[], startTick: number): void {
    const annotations: TimedEvent[] = [];
    const countsBefore = this.notes.map(channel => channel.length);
    const endTick = runs.reduce(
      (tick, run) => this.addRun(parse(run), tick, annotations),
      startTick,
    );
    this.recordChannels(countsBefore);
    this.annotations.push(annotations);
    this.lastTick = Math.max(this.lastTick, endTick);
  }

  /** Brings what the tracks gave into order of time, once all are added. */
  sort(): void {
    this.shared.forEach(channel => this.notes[channel]!.sort(byTick));
    this.setup.sort(byTick);
    this.signatures.sort(byTick);
  }

  /** Returns the tick that the run ends on. */
  private addRun(events: MidiEvent[], startTick: number, annotations: TimedEvent[]): number {
    const { notes, setup, sounding } = this;
    let tick = startTick;
    let lastHeard = 0;
    for (let i = 0, count = events.length; i < count; i++) {
      const event = events[i]!;
      const type = event.type;
      tick += event.deltaTime;
      if (type === 'noteOn' || type === 'noteOff') {
        const { channel } = event;
        const pitch = event.noteNumber & 127;
        const slot = channel * PITCHES + pitch;
        const held = sounding[slot];
        if (held !== undefined && held.tick <= tick) held.endTick = lastHeard = tick;
        if (type === 'noteOff') {
          sounding[slot] = undefined;
        } else {
          notes[channel]!.push((sounding[slot] = { pitch, tick, endTick: tick }));
          lastHeard = tick;
        }
      } else if (type === 'controller') {
        if (event.controllerType === BANK_SELECT) setup.push(timed(event, tick));
        else if (event.controllerType === CURSOR) annotations.push(timed(event, tick));
      } else if (type === 'programChange') {
        setup.push(timed(event, tick));
      } else if (
        type !== 'pitchBend' &&
        type !== 'channelAftertouch' &&
        type !== 'noteAftertouch'
      ) {
        const annotation = timed(event, tick);
        annotations.push(annotation);
        if (type === 'lyrics') lastHeard = tick;
        else if (type === 'sysEx') setup.push(annotation);
        else if (type === 'setTempo' || type === 'timeSignature' || type === 'keySignature')
          this.signatures.push(annotation);
      }
    }
    this.lastHeard = Math.max(this.lastHeard, lastHeard);
    return tick;
  }

  private recordChannels(countsBefore: number[]): void {
    let hasNotes = false;
    for (let channel = 0; channel < CHANNELS; channel++) {
      if (this.notes[channel]!.length === countsBefore[channel]) continue;
      hasNotes = true;
      if (countsBefore[channel]! > 0) this.shared.add(channel);
    }
    this.trackHasNotes.push(hasNotes);
  }
}
