import { CC, CENTRE, CHANNELS, LEVEL_NAMES, levelNameOf, restingSound } from './channelState';
import { mixedLevel, OPEN_STRIPS, type Strip } from './mixer';
import type { ChannelLevels } from './performance';
import { PortNotes } from './portNotes';
import { PortSetup } from './portSetup';
import { soundsAfter, type Message, type Score } from './score';
import type { MidiSink, Place, PlacedNote } from './sink';
import { transposed } from './transpose';
import { control, RESET_SECONDS, wireBytes } from './wire';

export interface MidiPortOutput {
  /** In seconds. */
  now(): number;
  /** One whole message. It cannot be taken back. */
  send(bytes: Uint8Array, atSeconds: number): void;
}

const START_DELAY = 0.02;

/** Plays into external gear. Every change waits behind what was sent, so the horizon is short. */
export class PortSink implements MidiSink {
  readonly horizon = 0.12;
  private readonly setup = new PortSetup();
  private readonly notes = new PortNotes(
    (bytes, at) => this.send(bytes, at),
    ({ note }) => (this.strips[note.channel]!.silent ? null : transposed(note, this.keyOffset)),
  );
  private channels: number[] = [];
  private sounds = CHANNELS.map(restingSound);
  private readonly pedals = new Map<number, number>();
  private strips = OPEN_STRIPS;
  private keyOffset = 0;
  private isOpen = false;
  private startAt = 0;
  private lastSentAt = 0;
  private remixAt = Infinity;

  constructor(private readonly port: MidiPortOutput) {}

  now(): number {
    return this.port.now();
  }

  playhead(): number {
    return this.port.now();
  }

  begin(score: Score, place: Place): number {
    this.notes.liftAll(this.edge);
    this.isOpen = true;
    this.channels = score.channels;
    this.sounds = soundsAfter(score, place.played);
    const levels = this.channels.flatMap(channel =>
      LEVEL_NAMES.map(name => () => this.levelBytes(channel, name)),
    );
    this.startAt = this.setup.plan(score, place, levels, this.edge) + START_DELAY;
    return this.startAt;
  }

  note(placed: PlacedNote): void {
    this.flush(placed.at);
    this.notes.add(placed);
  }

  message(message: Message, at: number): void {
    this.flush(at);
    this.setup.record(message);
    for (const sound of message.sounds) this.sounds[sound.channel] = sound;
    const { event } = message;
    const level = event.type === 'controller' && levelNameOf(event.controllerType);
    const bytes = level ? this.levelBytes(event.channel, level) : wireBytes(event);
    if (bytes) this.send(bytes, at);
    // A reset, or a maker's own message, may undo what the user set.
    if (event.type === 'sysEx') this.remixAt = at + RESET_SECONDS;
  }

  flush(until: number): void {
    this.setup.sendUntil(until, (bytes, at) => this.send(bytes, at));
    if (this.remixAt <= until) {
      this.notes.liftUntil(this.remixAt);
      this.sendLevels(OPEN_STRIPS, this.remixAt);
      this.remixAt = Infinity;
    }
    this.notes.liftUntil(until);
  }

  setKey(keyOffset: number): void {
    if (keyOffset === this.keyOffset) return;
    this.keyOffset = keyOffset;
    if (!this.isOpen) return;
    const at = this.edge;
    // With the pedal down, the old key would ring on under the new one.
    const pedals = [...this.pedals];
    this.liftPedals(at);
    this.notes.restrike(at);
    for (const [channel, value] of pedals) this.send(control(channel, CC.sustain, value), at);
  }

  setStrips(strips: readonly Strip[]): void {
    const before = this.strips;
    this.strips = strips;
    if (!this.isOpen) return;
    const at = this.edge;
    this.sendLevels(before, at);
    this.notes.restrike(at);
    for (const channel of this.channels) {
      if (strips[channel]!.silent && !before[channel]!.silent) {
        this.send(control(channel, CC.allSoundOff, 0), at);
      }
    }
  }

  stretch(factor: number): number {
    const from = Math.max(this.edge, this.startAt);
    this.notes.stretch(from, factor);
    return from;
  }

  ringOut(): void {
    this.isOpen = false;
    this.liftPedals(this.edge);
  }

  silence(at = this.now()): void {
    this.flush(at);
    this.setup.abandon();
    this.isOpen = false;
    this.remixAt = Infinity;
    const queuedUntil = this.lastSentAt;
    this.notes.liftAll(at);
    for (const time of queuedUntil > at ? [at, queuedUntil] : [at]) {
      for (const channel of this.channels) {
        for (const controller of [CC.sustain, CC.allNotesOff, CC.allSoundOff]) {
          this.send(control(channel, controller, 0), time);
        }
      }
    }
  }

  /** The first moment that nothing already sent can override. */
  private get edge(): number {
    return Math.max(this.now(), this.lastSentAt);
  }

  private liftPedals(at: number): void {
    for (const channel of [...this.pedals.keys()]) this.send(control(channel, CC.sustain, 0), at);
  }

  private sendLevels(before: readonly Strip[], at: number): void {
    for (const channel of this.channels) {
      for (const name of LEVEL_NAMES) {
        if (this.strips[channel]!.touched[name] !== before[channel]!.touched[name]) {
          this.send(this.levelBytes(channel, name), at);
        }
      }
    }
  }

  private levelBytes(channel: number, name: keyof ChannelLevels): number[] {
    const level = mixedLevel(name, this.sounds[channel]!, this.strips[channel]!);
    return control(channel, CC[name], name === 'pan' ? level + CENTRE : level);
  }

  private send(bytes: number[], at: number): void {
    this.followPedal(bytes);
    this.lastSentAt = Math.max(this.lastSentAt, at);
    this.port.send(Uint8Array.from(bytes), at);
  }

  private followPedal([status = 0, controller, value = 0]: number[]): void {
    if (status >> 4 !== 0xb) return;
    if (controller === CC.sustain && value > 0) this.pedals.set(status & 0xf, value);
    else if (controller === CC.sustain || controller === CC.resetControllers) {
      this.pedals.delete(status & 0xf);
    }
  }
}
