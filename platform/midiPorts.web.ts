/// <reference lib="dom" />
import type { MidiPorts } from './midiPorts';

let access: MIDIAccess | undefined;
let opened: MIDIOutput | undefined;

function connectedOutputs() {
  const outputs: MIDIOutput[] = [];
  access?.outputs.forEach(port => port.state === 'connected' && outputs.push(port));
  return outputs;
}

export const midiPorts: MidiPorts = {
  needsPermission: true,
  async listen({ onPortsChanged, onMessage }) {
    if (!navigator.requestMIDIAccess) throw new Error('This browser has no MIDI. Chrome has.');
    access = await navigator.requestMIDIAccess({ sysex: true }).catch(() => {
      throw new Error(
        'The browser gave no access to MIDI. Allow it in the settings for this site.',
      );
    });
    const hearInputs = () =>
      access?.inputs.forEach(input => {
        input.onmidimessage ??= ({ data }) => data && onMessage(data);
      });
    access.onstatechange = () => {
      hearInputs();
      onPortsChanged();
    };
    hearInputs();
  },
  outputs: () => connectedOutputs().map(({ id, name }) => ({ id, name: name || id })),
  async open(id, onLost) {
    const port = access?.outputs.get(id);
    if (!port || !(await port.open().catch(() => false))) return null;
    opened = port;
    return {
      now: () => performance.now() / 1000,
      send(bytes, atSeconds) {
        if (port.state !== 'connected') return onLost();
        try {
          port.send(bytes, Math.max(0, atSeconds * 1000));
        } catch (error) {
          // Web MIDI refuses a malformed SysEx, which must not stop the song that holds it.
          if (!(error instanceof TypeError)) onLost();
        }
      },
    };
  },
  close: () => opened?.close(),
};
