import type { MidiEvent } from 'midi-file';
import { resetModeOf } from '../midi/drums';
import { CC, DEFAULT_BEND_RANGE, levelNameOf } from './channelState';
import type { Cue, Message } from './score';

const SYSEX_START = 0xf0;
const SYSEX_END = 0xf7;

export const noteOn = (channel: number, key: number, velocity: number) => [
  0x90 | channel,
  key,
  velocity,
];
export const noteOff = (channel: number, key: number) => [0x80 | channel, key, 0];
export const control = (channel: number, controller: number, value: number) => [
  0xb0 | channel,
  controller,
  value,
];
const program = (channel: number, number: number) => [0xc0 | channel, number];

/** An event's bytes on a MIDI cable, or null if it has none that a port would accept. */
export function wireBytes(event: MidiEvent): number[] | null {
  switch (event.type) {
    case 'controller':
      return control(event.channel, event.controllerType, event.value);
    case 'programChange':
      return program(event.channel, event.programNumber);
    case 'pitchBend':
      return [0xe0 | event.channel, (event.value + 8192) & 0x7f, (event.value + 8192) >> 7];
    case 'channelAftertouch':
      return [0xd0 | event.channel, event.amount];
    case 'sysEx': {
      const body = Array.from(event.data);
      const isWhole = body.pop() === SYSEX_END && body.every(byte => byte < 0x80);
      return isWhole && body.length > 0 ? [SYSEX_START, ...body, SYSEX_END] : null;
    }
    default:
      return null;
  }
}

/** What a channel needs so that the last song's programs and bends don't colour this one. */
export function channelDefaults(channel: number, drums: boolean): number[][] {
  // On XG gear, bank 0 would turn a drum channel into a piano.
  const bank = drums ? [] : [control(channel, CC.bank, 0), control(channel, CC.bankFine, 0)];
  return [
    ...bank,
    program(channel, 0),
    control(channel, CC.rpn, 0),
    control(channel, CC.rpnFine, 0),
    control(channel, CC.dataEntry, DEFAULT_BEND_RANGE),
    control(channel, CC.resetControllers, 0),
  ];
}

/** A cable carries 3,125 bytes a second, and a module is deaf for a moment after a reset. */
export const RESET_SECONDS = 0.05;
export function secondsToSend(bytes: number[]): number {
  const isReset = bytes[0] === SYSEX_START && resetModeOf(bytes.slice(1));
  return bytes.length / 3125 + (isReset ? RESET_SECONDS : 0);
}

/** The messages that leave a module as all of `cues` would, but for the mixer's four levels. */
export function condensed(cues: readonly Cue[]): Message[] {
  const seen = new Set<number>();
  const kept: Message[] = [];
  for (let i = cues.length - 1; i >= 0; i--) {
    const cue = cues[i]!;
    if (cue.kind === 'note' || isLevel(cue.event)) continue;
    const setting = settingOf(cue.event);
    if (setting !== null && seen.has(setting)) continue;
    if (setting !== null) seen.add(setting);
    kept.push(cue);
  }
  return kept.reverse();
}

const isLevel = (event: MidiEvent) =>
  event.type === 'controller' && levelNameOf(event.controllerType) !== undefined;

const ORDERED_CONTROLLERS: number[] = [CC.bank, CC.bankFine, CC.dataEntry, CC.dataEntryFine];

/** A number for what the event sets, if only its last value matters. */
function settingOf(event: MidiEvent): number | null {
  if (event.type === 'pitchBend') return 0xe0 | event.channel;
  if (event.type === 'channelAftertouch') return 0xd0 | event.channel;
  if (event.type !== 'controller') return null;
  const { controllerType: controller, channel } = event;
  const isOrdered =
    ORDERED_CONTROLLERS.includes(controller) ||
    (controller >= CC.dataIncrement && controller <= CC.rpn);
  return isOrdered ? null : (controller << 8) | 0xb0 | channel;
}
