import type { MidiSong } from '../midi/types';
import { OPEN_STRIPS, type Strip } from '../playback/mixer';
import { scoreOf, soundsAfter, type Message, type Score } from '../playback/score';
import {
  isMissed,
  stretchNote,
  type MidiSink,
  type Place,
  type PlacedNote,
} from '../playback/sink';
import { transposed } from '../playback/transpose';
import type { Bank } from './bank/types';
import { ChannelBus, MOVE_SECONDS, SOON } from './channelBus';
import { CommandBudget } from './commandBudget';
import type { SynthContext } from './context';
import { Instruments } from './instruments';
import { Master } from './master';
import { Voice } from './voice';
import { VoicePool } from './voicePool';
import { voiceSpec } from './voiceSpec';

/** Time to make the first voices, which the command budget spreads over a few ticks. */
const START_DELAY = 0.12;
/** Some instruments' releases last a minute. */
const RING_SECONDS = 5;
/** What is due within this is served first. */
const URGENT_SECONDS = 0.2;

/** A General MIDI synthesizer that plays a SoundFont through one chain of audio nodes per voice. */
export class Synth implements MidiSink {
  /** Rides out half a second's stall of the script thread. */
  readonly horizon = 0.7;
  private readonly instruments: Instruments;
  private readonly budget: CommandBudget;
  private readonly voices: VoicePool;
  /** Nodes are made only once the context runs, which is from the first Play. */
  private master: Master | null = null;
  private readonly buses = new Map<number, ChannelBus>();
  /** Notes that have no voices yet, in order of time. */
  private waiting: PlacedNote[] = [];
  private strips = OPEN_STRIPS;
  private keyOffset = 0;
  private startAt = 0;
  private closeAt = Infinity;

  constructor(
    private readonly context: SynthContext,
    bank: Bank,
  ) {
    this.instruments = new Instruments(context, bank);
    this.budget = new CommandBudget(context);
    this.voices = new VoicePool(context, this.budget);
  }

  /**
   * Reads the samples that the song needs. Await it before Play, and call it again after KEY: until
   * it is done, the old key's samples play at the new pitch.
   */
  prepare(midi: MidiSong, keyOffset: number): Promise<void> {
    return this.instruments.prepare({ score: scoreOf(midi), keyOffset });
  }

  /** The old bank plays on until the song's samples have been read from the new one. */
  setBank(bank: Bank): Promise<void> {
    return this.instruments.prepare({ bank });
  }

  now(): number {
    return this.context.now();
  }

  playhead(): number {
    return this.context.playhead();
  }

  begin(score: Score, { played }: Place): number {
    this.silence();
    const sounds = soundsAfter(score, played);
    for (const channel of score.channels) this.openBus(channel);
    this.startAt = this.now() + START_DELAY;
    this.closeAt = Infinity;
    for (const channel of score.channels) {
      this.buses.get(channel)!.follow(sounds[channel]!, this.startAt - 2 * MOVE_SECONDS);
    }
    return this.startAt;
  }

  note(placed: PlacedNote): void {
    this.waiting.push(placed);
  }

  message({ sounds }: Message, at: number): void {
    for (const sound of sounds) this.buses.get(sound.channel)?.follow(sound, at);
  }

  flush(until: number): void {
    const now = this.now();
    this.voices.tend();
    for (const reach of [now + URGENT_SECONDS, until]) {
      this.buses.forEach(bus => bus.write(reach));
      this.makeVoices(reach, now);
    }
    this.buses.forEach(bus => bus.forgetBefore(now));
  }

  setKey(keyOffset: number): void {
    if (keyOffset === this.keyOffset) return;
    this.keyOffset = keyOffset;
    this.master?.setKey(keyOffset);
  }

  setStrips(strips: readonly Strip[]): void {
    this.strips = strips;
    this.buses.forEach((bus, channel) => bus.setStrip(strips[channel]!));
  }

  stretch(factor: number): number {
    const from = Math.max(this.now() + START_DELAY, this.startAt);
    for (const placed of this.waiting) stretchNote(placed, from, factor);
    this.waiting = this.voices.stretch(from, factor).concat(this.waiting);
    this.buses.forEach(bus => bus.stretch(from, factor));
    return from;
  }

  ringOut(): void {
    this.silence(this.now() + RING_SECONDS);
  }

  silence(at?: number): void {
    const soon = this.now() + SOON;
    const from = Math.max(soon, (at ?? 0) - MOVE_SECONDS);
    this.closeAt = from + MOVE_SECONDS;
    this.waiting = this.waiting.filter(placed => from > soon && placed.at < from);
    this.buses.forEach(bus => bus.close(from));
    if (from > soon) this.voices.endBy(this.closeAt);
    else this.voices.stopAll(this.closeAt);
  }

  private openBus(channel: number): void {
    const { context, budget } = this;
    if (!this.master) {
      this.master = new Master(context);
      this.master.setKey(this.keyOffset);
      budget.spend(Master.COMMANDS);
    }
    if (this.buses.has(channel)) return;
    const strip = this.strips[channel]!;
    this.buses.set(channel, new ChannelBus(context, budget, this.master, channel, strip));
    budget.spend(ChannelBus.COMMANDS);
  }

  private makeVoices(until: number, now: number): void {
    let taken = 0;
    for (; taken < this.waiting.length; taken++) {
      const placed = this.waiting[taken]!;
      if (isMissed(placed, now)) continue;
      if (placed.at > until || this.voices.isFull || !this.budget.hasRoom()) break;
      this.strike(placed);
    }
    if (taken > 0) this.waiting.splice(0, taken);
  }

  private strike(placed: PlacedNote): void {
    const { context, keyOffset } = this;
    const { note } = placed;
    const key = transposed(note, keyOffset);
    const bus = this.buses.get(note.channel)!;
    for (const { region, sample } of this.instruments.layersOf(note, keyOffset)) {
      const spec = voiceSpec(region, key, note.velocity, context.sampleRate);
      if (!Voice.isAudible(spec)) continue;
      const voice = new Voice(context, placed, spec, sample, bus, 100 * keyOffset);
      this.voices.add(voice);
      if (this.closeAt < Infinity) voice.endBy(this.closeAt);
    }
  }
}
