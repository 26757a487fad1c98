import type { MidiEvent } from 'midi-file';
import { byTick } from './search';
import type { Note, TimedEvent } from './types';

const CHANNELS = 16;
const PITCHES = 128;
const MAX_DATA = 127;
const MAX_BEND = 0x1fff;

/** What one pass over a song's events gathers, so that nothing else has to visit them all. */
export class Timeline {
  readonly tracks: TimedEvent[][] = [];
  readonly annotations: TimedEvent[][] = [];
  readonly notes: Note[][] = Array.from({ length: CHANNELS }, () => []);
  /** Bank selects, program changes and SysEx: all that can turn a channel into drums. */
  readonly setup: TimedEvent[] = [];
  lastTick = 0;
  /** When the last note starts or ends. */
  lastSound = 0;
  /** Channels that several tracks play on, whose notes are therefore out of order. */
  private readonly shared = new Set<number>();
  /** By channel and pitch. Shared by the tracks, as some files end a note in another track. */
  private readonly sounding = new Array<Note | undefined>(CHANNELS * PITCHES).fill(undefined);

  /** Gives the events their ticks in place, and brings data bytes of over 127 into range. */
  addTrack(events: MidiEvent[], startTick: number): void {
    const { notes, setup, sounding } = this;
    const track = events as TimedEvent[];
    const annotations: TimedEvent[] = [];
    const countsBefore = notes.map(channel => channel.length);
    let tick = startTick;
    let lastSound = 0;
    for (let i = 0, count = track.length; i < count; i++) {
      const event = track[i]!;
      event.tick = tick += event.deltaTime;
      const type = event.type;
      if (type === 'noteOn' || type === 'noteOff') {
        const pitch = (event.noteNumber &= MAX_DATA);
        if (event.velocity > MAX_DATA) event.velocity = MAX_DATA;
        const slot = event.channel * PITCHES + pitch;
        const held = sounding[slot];
        if (held && held.tick <= tick) held.endTick = lastSound = tick;
        if (type === 'noteOff') {
          sounding[slot] = undefined;
        } else {
          notes[event.channel]!.push((sounding[slot] = { pitch, tick, endTick: tick }));
          lastSound = tick;
        }
      } else if (type === 'controller') {
        event.controllerType &= MAX_DATA;
        if (event.value > MAX_DATA) event.value = MAX_DATA;
        if (event.controllerType === 0) setup.push(event);
      } else if (type === 'pitchBend') {
        if (event.value > MAX_BEND) event.value = MAX_BEND;
      } else if (type === 'programChange') {
        event.programNumber &= MAX_DATA;
        setup.push(event);
      } else if (type === 'channelAftertouch' || type === 'noteAftertouch') {
        if (event.amount > MAX_DATA) event.amount = MAX_DATA;
        if (type === 'noteAftertouch') event.noteNumber &= MAX_DATA;
      } else {
        annotations.push(event);
        if (type === 'sysEx') setup.push(event);
      }
    }
    this.tracks.push(track);
    this.annotations.push(annotations);
    this.lastTick = Math.max(this.lastTick, tick);
    this.lastSound = Math.max(this.lastSound, lastSound);
    countsBefore.forEach((count, channel) => {
      if (count > 0 && notes[channel]!.length > count) this.shared.add(channel);
    });
  }

  /** Call once all tracks are added. */
  sortNotes(): void {
    this.shared.forEach(channel => this.notes[channel]!.sort(byTick));
  }
}
