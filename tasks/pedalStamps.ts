import type { PedalBinding } from '../storage/settings';

export type PedalControl = Omit<PedalBinding, 'action'>;

const CONTROLLER_DOWN = 64;
const FULLY_DOWN = 127;
/** A layered keyboard repeats a message on each of its channels, well within this time. */
const ECHO_MS = 250;

/** How far down a message puts its control. A note or a program change is all or nothing. */
function readControl(message: ArrayLike<number>): [PedalControl['controlType'], number] | null {
  const value = message[2] ?? 0;
  switch ((message[0] ?? 0) & 0xf0) {
    case 0x80:
      return ['note', 0];
    case 0x90:
      return ['note', value > 0 ? FULLY_DOWN : 0];
    case 0xb0:
      return ['cc', value];
    case 0xc0:
      return ['pc', FULLY_DOWN];
    default:
      return null;
  }
}

/** Turns MIDI messages into stamps of the foot: one for each press, however many messages it sends. */
export function stampReader(onStamp: (control: PedalControl) => void) {
  const latest = new Map<string, { depth: number; atMs: number }>();
  return (message: ArrayLike<number>) => {
    const read = readControl(message);
    const number = message[1];
    if (!read || number === undefined) return;
    const [controlType, depth] = read;
    const key = controlType + number;
    const before = latest.get(key) ?? { depth: 0, atMs: 0 };
    const atMs = Date.now();
    latest.set(key, { depth, atMs });

    const rose = before.depth < CONTROLLER_DOWN && depth >= CONTROLLER_DOWN;
    // Program changes have no release, and some switches send none.
    const pressedAgain =
      before.depth === FULLY_DOWN && depth === FULLY_DOWN && Math.abs(atMs - before.atMs) > ECHO_MS;
    if (rose || pressedAgain) onStamp({ controlType, number });
  };
}
