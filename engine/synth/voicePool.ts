import { stretchNote, type PlacedNote } from '../playback/sink';
import { SOON } from './channelBus';
import type { CommandBudget } from './commandBudget';
import type { SynthContext } from './context';
import type { Voice } from './voice';

/** How many voices sound at once. Slow phones are the reason that it is not higher. */
export const MAX_VOICES = 64;
/** Sounding and waiting together. Each costs the audio thread time, and Stop a command. */
const MAX_LIVE_VOICES = 300;
const DISPOSE_COMMANDS = 4;

/** Every voice from its making to its disposal: stealing, choking and changes of tempo. */
export class VoicePool {
  /** Not yet stopped. */
  private live: Voice[] = [];
  /** Those that may still be heard when the latest one starts. */
  private sounding: Voice[] = [];
  /** Held notes whose release has moved. */
  private misshapen: Voice[] = [];
  private stopped: Voice[] = [];

  constructor(
    private readonly context: SynthContext,
    private readonly budget: CommandBudget,
  ) {}

  get isFull(): boolean {
    return this.live.length >= MAX_LIVE_VOICES;
  }

  /** Voices come in order of time. */
  add(voice: Voice): void {
    const { at, spec, bus, placed } = voice;
    if (spec.exclusiveClass > 0) {
      for (const other of this.sounding) {
        const isRival = other.bus === bus && other.spec.exclusiveClass === spec.exclusiveClass;
        if (isRival && other.placed !== placed) this.cut(other, at);
      }
    }
    if (this.sounding.length >= MAX_VOICES) this.makeRoom(at);
    this.sounding.push(voice);
    this.live.push(voice);
    this.budget.spend(voice.takeCommands());
  }

  /** Moves the ends of notes that have begun by `from`. Returns the later notes, to be made again. */
  stretch(from: number, factor: number): PlacedNote[] {
    const notes = new Set(this.live.map(voice => voice.placed));
    const later = [...notes].filter(placed => placed.at > from);
    this.stopWhere(voice => voice.placed.at > from, this.context.now());
    this.sounding = this.live.slice();
    const held = this.live.filter(voice => voice.placed.releaseAt > from);
    this.misshapen = [...new Set([...this.misshapen, ...held])];
    for (const placed of notes) stretchNote(placed, from, factor);
    return later;
  }

  /** For when their channels fall silent by `at`. */
  endBy(at: number): void {
    for (const voice of this.live) voice.endBy(at);
  }

  stopAll(at: number): void {
    this.stopWhere(() => true, at);
    this.sounding = [];
  }

  /** Reshapes, stops and frees what is due, as far as the budget allows. */
  tend(): void {
    while (this.misshapen.length > 0 && this.budget.hasRoom()) {
      const voice = this.misshapen.pop()!;
      if (!voice.isCut) voice.shapeAfter(this.context.now() + SOON);
      this.budget.spend(voice.takeCommands());
    }
    const now = this.context.now();
    this.stopWhere(voice => voice.endAt <= now, now);
    this.stopped = this.stopped.filter(voice => {
      if (!voice.hasFinished(now) || !this.budget.hasRoom()) return true;
      voice.dispose();
      this.budget.spend(DISPOSE_COMMANDS);
      return false;
    });
  }

  private makeRoom(at: number): void {
    this.sounding = this.sounding.filter(voice => voice.endAt > at && !voice.isCut);
    if (this.sounding.length < MAX_VOICES) return;
    let quietest = 0;
    let least = Infinity;
    for (let i = 0; i < this.sounding.length; i++) {
      const weight = this.sounding[i]!.weightAt(at);
      if (weight < least) {
        least = weight;
        quietest = i;
      }
    }
    this.cut(this.sounding.splice(quietest, 1)[0]!, at);
  }

  private cut(voice: Voice, at: number): void {
    voice.cut(at);
    this.budget.spend(voice.takeCommands());
  }

  private stopWhere(isDue: (voice: Voice) => boolean, at: number): void {
    const due = this.live.filter(isDue);
    if (due.length === 0) return;
    for (const voice of due) {
      voice.stop(at);
      this.budget.spend(voice.takeCommands());
    }
    this.stopped.push(...due);
    this.live = this.live.filter(voice => !voice.isStopped);
  }
}
