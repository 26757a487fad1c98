import type { MidiEvent } from 'midi-file';
import type { TimedEvent } from './types';

const MAX_DATA = 127;
const MAX_BEND = 0x1fff;

/** Gives events their ticks in place, and brings data bytes of over 127 into range. */
export function playable(events: MidiEvent[], startTick: number): TimedEvent[] {
  const track = events as TimedEvent[];
  let tick = startTick;
  for (let i = 0; i < track.length; i++) {
    const event = track[i]!;
    event.tick = tick += event.deltaTime;
    const type = event.type;
    if (type === 'noteOn' || type === 'noteOff') {
      event.noteNumber &= MAX_DATA;
      if (event.velocity > MAX_DATA) event.velocity = MAX_DATA;
    } else if (type === 'controller') {
      event.controllerType &= MAX_DATA;
      if (event.value > MAX_DATA) event.value = MAX_DATA;
    } else if (type === 'pitchBend') {
      if (event.value > MAX_BEND) event.value = MAX_BEND;
    } else if (type === 'programChange') {
      event.programNumber &= MAX_DATA;
    } else if (type === 'channelAftertouch' || type === 'noteAftertouch') {
      if (event.amount > MAX_DATA) event.amount = MAX_DATA;
      if (type === 'noteAftertouch') event.noteNumber &= MAX_DATA;
    }
  }
  return track;
}
