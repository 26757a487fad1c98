export const MAX_MIDI_BYTES = 16 * 1024 * 1024;
const MAX_MIDI_EVENTS = 1_000_000;

/** Throws for a file that is too large, so that a caller can refuse it before reading it. */
export function checkMidiSize(byteCount: number): void {
  if (byteCount > MAX_MIDI_BYTES) {
    throw new Error('The file is larger than 16 MB, the limit for a MIDI file.');
  }
}

export function checkEventCount(count: number): void {
  if (count > MAX_MIDI_EVENTS) {
    throw new Error('The file has more than 1,000,000 events, the limit for a MIDI file.');
  }
}
