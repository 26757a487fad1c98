import type { BrowserContext, Page } from '@playwright/test';

export const MODULE = 'Sound module';
export const PEDAL = 'Foot switch';

/** Runs in the page. Like Chromium's Web MIDI, it keeps unplugged ports in its maps and is strict. */
function installWebMidi({ output, input }) {
  const access = { inputs: new Map(), outputs: new Map(), onstatechange: null };
  const rig = { requests: 0, sysex: false, sent: [], access };
  const port = name => ({ id: `id of ${name}`, name, state: 'connected', onmidimessage: null });
  access.inputs.set(`id of ${input}`, port(input));
  access.outputs.set(`id of ${output}`, {
    ...port(output),
    async open() {
      return this;
    },
    async close() {
      return this;
    },
    send(data, at) {
      if (this.state !== 'connected') throw new DOMException('Disconnected', 'InvalidStateError');
      if (data[0] === 0xf0 && !rig.sysex) throw new DOMException('No SysEx', 'InvalidAccessError');
      rig.sent.push({ bytes: [...data], at, sentAt: performance.now() });
    },
  });
  globalThis.webMidi = rig;
  navigator.requestMIDIAccess = async ({ sysex }) => {
    rig.requests++;
    rig.sysex = sysex;
    return access;
  };
}

/** For `prepare`: a browser with one sound module and one pedal plugged in. */
export const withMidiGear = (browser: BrowserContext) =>
  browser.addInitScript(installWebMidi, { output: MODULE, input: PEDAL });

export interface Sent {
  bytes: number[];
  /** When it is to sound, and when it was handed over, in milliseconds. */
  at: number;
  sentAt: number;
}

export function midiGearOf(page: Page) {
  const setState = (name: string, state: string) =>
    page.evaluate(
      ([id, newState]) => {
        const { access } = globalThis.webMidi;
        const port = access.inputs.get(id) ?? access.outputs.get(id);
        port.state = newState;
        access.onstatechange?.({ port });
      },
      [`id of ${name}`, state],
    );
  const receive = (...messages: number[][]) =>
    page.evaluate(list => {
      for (const input of globalThis.webMidi.access.inputs.values()) {
        if (input.state !== 'connected') continue;
        list.forEach(bytes => input.onmidimessage?.({ data: Uint8Array.from(bytes) }));
      }
    }, messages);

  return {
    requests: (): Promise<number> => page.evaluate(() => globalThis.webMidi.requests),
    sent: (): Promise<Sent[]> => page.evaluate(() => globalThis.webMidi.sent),
    plugIn: (name: string) => setState(name, 'connected'),
    pullOut: (name: string) => setState(name, 'disconnected'),
    receive,
    /** Presses and releases a foot switch. */
    stamp: (controller = 64) => receive([0xb0, controller, 127], [0xb0, controller, 0]),
  };
}
