import type { MidiPorts, PortName } from '../platform/midiPorts';
import { causeOf, type Notices } from './notices';
import { Observable } from './observable';
import type { LiveSettings } from './settings';

/** The way in to the device's MIDI ports, which the pedal and the output share. */
export class MidiAccess {
  /** Null until there is access. */
  readonly outputs = new Observable<PortName[] | null>(null);
  readonly refusal = new Observable<string | null>(null);
  private readonly listeners: ((message: ArrayLike<number>) => void)[] = [];
  private asking?: Promise<boolean>;

  constructor(readonly ports: MidiPorts) {}

  onMessage(listener: (message: ArrayLike<number>) => void) {
    this.listeners.push(listener);
  }

  /** Resolves to whether there is access. After a refusal, the next call asks again. */
  readonly request = () => (this.asking ??= this.ask());

  private async ask() {
    const onPortsChanged = () => this.outputs.set(this.ports.outputs());
    try {
      await this.ports.listen({
        onPortsChanged,
        onMessage: message => this.listeners.forEach(listener => listener(message)),
      });
    } catch (error) {
      this.asking = undefined;
      this.refusal.set(causeOf(error));
      return false;
    }
    this.refusal.set(null);
    onPortsChanged();
    return true;
  }
}

/** Where access takes a prompt, asks at launch only if a pedal or an output is set up. */
export function openMidiAccess(ports: MidiPorts, settings: LiveSettings, notices: Notices) {
  const access = new MidiAccess(ports);
  const { outputPortId, pedalMap } = settings.get();
  const inUse = outputPortId !== null || pedalMap.length > 0;
  if (inUse || !ports.needsPermission) {
    void access.request().then(() => {
      const refusal = access.refusal.get();
      if (refusal && inUse) notices.show('warning', refusal);
    });
  }
  return access;
}
