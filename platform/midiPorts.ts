import type { MidiPortOutput } from '../engine/playback/portSink';
import { MidiPorts as NativePorts, type MidiOutput } from '../modules/midi-ports';
import { channelMessageReader } from '../modules/midi-ports/messages';

export type PortName = MidiOutput;

export interface MidiListener {
  onPortsChanged(): void;
  /** A whole message from any input, also one that is plugged in later. */
  onMessage(message: ArrayLike<number>): void;
}

export interface MidiPorts {
  /** Whether `listen` asks the user, and so should wait until there is a reason. */
  needsPermission: boolean;
  /** Comes before the other calls. Rejects with a sentence for the user. */
  listen(listener: MidiListener): Promise<void>;
  outputs(): PortName[];
  /** One output is open at a time. Null if it cannot be opened; `onLost` if a send fails. */
  open(id: string, onLost: () => void): Promise<MidiPortOutput | null>;
  close(): void;
}

export const midiPorts: MidiPorts = {
  needsPermission: false,
  async listen({ onPortsChanged, onMessage }) {
    NativePorts.addListener('onPortsChanged', onPortsChanged);
    NativePorts.addListener('onBytes', channelMessageReader(onMessage));
  },
  outputs: () => NativePorts.getOutputs(),
  async open(id, onLost) {
    if (!(await NativePorts.openOutput(id))) return null;
    return {
      now: () => NativePorts.now() / 1000,
      send(bytes, atSeconds) {
        if (!NativePorts.send(bytes, atSeconds * 1000)) onLost();
      },
    };
  },
  close: () => NativePorts.closeOutput(),
};
