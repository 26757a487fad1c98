import type { MidiPortOutput } from '../engine/playback/portSink';
import type { PortName } from '../platform/midiPorts';
import type { MidiAccess } from './midiAccess';
import type { Notices } from './notices';
import { Observable, type Observed } from './observable';
import type { LiveSettings } from './settings';

/** Time for the note-offs that follow the last queued notes to leave before their port closes. */
const DRAIN_MS = 400;
const FALL_BACK = 'Playing on the internal synthesizer.';

export interface MidiOutput {
  access: MidiAccess;
  /** Where the music goes now; null for the internal synthesizer. */
  current: Observed<MidiPortOutput | null>;
  /** Takes effect at once, also in mid-song. Null is the internal synthesizer. */
  choose(portId: string | null): void;
}

/** Follows the chosen port as it comes and goes. One that comes back waits for the music to stop. */
export function openMidiOutput(
  access: MidiAccess,
  settings: LiveSettings,
  notices: Notices,
  isPlaying: Observed<boolean>,
): MidiOutput {
  const current = new Observable<MidiPortOutput | null>(null);
  let held: PortName | null = null;
  /** The user has been told that the chosen port is not in use. */
  let fellBack = false;
  let steps: Promise<unknown> = Promise.resolve();

  const inTurn = (step: () => Promise<void>) => {
    steps = steps.then(() => notices.attempt('MIDI output failed', step));
  };

  function fallBack(reason: string) {
    if (!fellBack) notices.show('warning', `${reason} ${FALL_BACK}`);
    fellBack = true;
  }

  async function release(why: 'lost' | 'replaced') {
    if (!held) return;
    if (why === 'lost') fallBack(`${held.name} was disconnected.`);
    held = null;
    current.set(null);
    if (why === 'replaced') await new Promise<void>(resolve => setTimeout(resolve, DRAIN_MS));
    access.ports.close();
  }

  async function take(port: PortName) {
    const output: MidiPortOutput | null = await access.ports.open(port.id, () =>
      inTurn(async () => (current.get() === output ? release('lost') : undefined)),
    );
    if (!output) return fallBack(`${port.name} could not be opened. Another app may be using it.`);
    if (fellBack) notices.show('active', `Playing through ${port.name} again.`);
    fellBack = false;
    held = port;
    current.set(output);
  }

  async function follow(asked: boolean) {
    const outputs = access.outputs.get();
    if (!outputs) return;
    const { outputPortId } = settings.get();
    const chosen = outputs.find(port => port.id === outputPortId);
    if (asked) fellBack = false;
    if (held?.id !== outputPortId) await release('replaced');
    else if (!chosen) await release('lost');

    if (held || outputPortId === null) return;
    if (!chosen) fallBack('The chosen MIDI output is not connected.');
    else if (asked || !isPlaying.get()) await take(chosen);
  }

  const followUnasked = () => inTurn(() => follow(false));
  access.outputs.subscribe(followUnasked);
  isPlaying.subscribe(followUnasked);
  followUnasked();

  return {
    access,
    current,
    choose(outputPortId) {
      void settings.update({ outputPortId });
      inTurn(() => follow(true));
    },
  };
}
