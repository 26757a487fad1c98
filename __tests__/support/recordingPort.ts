import type { MidiPortOutput } from '../../engine/playback/portSink';

export interface HeardNote {
  /** 1 to 16. */
  channel: number;
  key: number;
  from: number;
  /** Infinity for a note that hangs. */
  to: number;
}

/** A MIDI port on a clock that a test moves, with a simple sound module at its far end. */
export class RecordingPort implements MidiPortOutput {
  time = 0;
  readonly sent: { bytes: number[]; at: number }[] = [];

  now() {
    return this.time;
  }

  send(bytes: Uint8Array, at: number) {
    const data = Array.from(bytes).slice(1, bytes[0] === 0xf0 ? -1 : undefined);
    if (!Number.isFinite(at) || data.some(byte => byte > 0x7f)) {
      throw new Error(`No port would take ${bytes} at ${at}`);
    }
    this.sent.push({ bytes: Array.from(bytes), at: Math.max(at, this.time) });
  }

  /** In the order that they arrive. */
  get received() {
    return [...this.sent].sort((a, b) => a.at - b.at);
  }

  /** The values that a controller of a channel (1 to 16) has been given. */
  values(channel: number, controller: number): number[] {
    return this.received
      .filter(({ bytes }) => bytes[0] === 0xaf + channel && bytes[1] === controller)
      .map(({ bytes }) => bytes[2]!);
  }

  /** What a module plays that obeys the sustain pedal but, like some, ignores All Notes Off. */
  get notes(): HeardNote[] {
    const notes: HeardNote[] = [];
    const channels = Array.from({ length: 16 }, () => ({
      down: [] as HeardNote[],
      lifted: [] as HeardNote[],
      pedal: false,
    }));
    for (const { bytes, at } of this.received) {
      const [status, number, value] = bytes as [number, number, number];
      const channel = channels[status & 0xf]!;
      if (status >> 4 === 0x9) {
        const note = { channel: (status & 0xf) + 1, key: number, from: at, to: Infinity };
        notes.push(note);
        channel.down.push(note);
      } else if (status >> 4 === 0x8) {
        const index = channel.down.findIndex(note => note.key === number);
        if (index >= 0) channel.lifted.push(...channel.down.splice(index, 1));
      } else if (status >> 4 === 0xb && (number === 64 || number === 121)) {
        channel.pedal = number === 64 && value >= 64;
      }
      if (!channel.pedal) for (const note of channel.lifted.splice(0)) note.to = at;
    }
    return notes;
  }
}
