import type { MidiListener, MidiPorts } from '../../platform/midiPorts';

/** MIDI ports that a Jest test plugs in, pulls out and plays into. A port's name is its id. */
export class StandInPorts implements MidiPorts {
  needsPermission = false;
  refusal: string | null = null;
  heldByAnotherApp = false;
  requests = 0;
  opened: string | null = null;
  private plugged: string[] = [];
  private listener?: MidiListener;

  async listen(listener: MidiListener) {
    this.requests++;
    if (this.refusal) throw new Error(this.refusal);
    this.listener = listener;
  }

  outputs() {
    return this.plugged.map(id => ({ id, name: id }));
  }

  async open(id: string, onLost: () => void) {
    if (this.heldByAnotherApp) return null;
    this.opened = id;
    return { now: () => 0, send: () => this.opened === id || onLost() };
  }

  close() {
    this.opened = null;
  }

  plugIn(id: string) {
    this.plugged.push(id);
    this.listener?.onPortsChanged();
  }

  pullOut(id: string) {
    this.plugged = this.plugged.filter(each => each !== id);
    if (this.opened === id) this.opened = null;
    this.listener?.onPortsChanged();
  }

  receive(...messages: number[][]) {
    messages.forEach(message => this.listener?.onMessage(message));
  }
}
