import type { PlacedNote } from '../playback/sink';
import { Automation, type Point } from './automation';
import type { ChannelBus } from './channelBus';
import type { Gain, LowPass, Player, Sample, SynthContext } from './context';
import { capped, INAUDIBLE, sweepCurve, volumeCurve } from './envelope';
import type { VoiceSpec } from './voiceSpec';

/** What making the nodes sends to the phones' engine, before any automation. */
const NODE_COMMANDS = 11;
const FILTER_COMMANDS = 8;
/** Even a note of no length is heard, since drum parts are often written so. */
const MIN_NOTE_SECONDS = 0.01;
const CUT_SECONDS = 0.015;
/** Bend and KEY can slow a sample down after it has started. */
const SLOWEST = 4;
/** On phones a source that is disconnected before it has finished is never freed. */
const FINISHING_SECONDS = 0.05;

interface Shape {
  automation: Automation;
  curve(releaseAt: number): Point[];
}

/** One sample of one note: source, filter if it needs one, envelope. */
export class Voice {
  readonly at: number;
  /** When it can no longer be heard. */
  endAt = Infinity;
  /** Stolen, choked or stopped: its end no longer follows the tempo. */
  isCut = false;
  private stoppedAt = Infinity;
  private readonly player: Player;
  private readonly filter: LowPass | null;
  private readonly envelope: Gain;
  private readonly shapes: Shape[] = [];
  private readonly sampleSeconds: number;
  private commands = NODE_COMMANDS;

  /** `keyCents` is the transposition that `spec` has in it already, and the channel will add again. */
  constructor(
    context: SynthContext,
    readonly placed: PlacedNote,
    readonly spec: VoiceSpec,
    sample: Sample,
    readonly bus: ChannelBus,
    keyCents: number,
  ) {
    const at = (this.at = Math.max(placed.at, context.now()));
    const { volume, sweep, filter, pitchSweepCents } = spec;
    const cents = this.isMelodic ? spec.cents - keyCents : spec.cents;
    const output = bus.inputAt(spec.pan);
    this.player = context.player(sample, cents);
    this.filter = filter && context.lowPass(filter.hertz, filter.resonanceDb);
    this.envelope = context.envelope();
    this.sampleSeconds = sample.loop
      ? Infinity
      : sample.length /
        context.sampleRate /
        2 ** ((spec.cents + Math.min(0, pitchSweepCents)) / 1200);

    this.shapes.push({
      automation: new Automation(this.envelope.gain, 0),
      curve(releaseAt) {
        const points = volumeCurve(volume, spec.gain, at, releaseAt);
        for (const point of points) point.value *= output.gain;
        return points;
      },
    });
    if (sweep && pitchSweepCents !== 0) {
      this.shapes.push({
        automation: new Automation(this.player.detune, cents),
        curve: releaseAt => sweepCurve(sweep, cents, pitchSweepCents, at, releaseAt),
      });
    }
    if (sweep && this.filter && filter?.sweepCents) {
      this.shapes.push({
        automation: new Automation(this.filter.detune, 0),
        curve: releaseAt =>
          capped(sweepCurve(sweep, 0, filter.sweepCents, at, releaseAt), filter.roomCents),
      });
    }
    this.shapeAfter(-Infinity);

    if (this.filter) {
      this.commands += FILTER_COMMANDS;
      this.player.connect(this.filter);
    }
    (this.filter ?? this.player).connect(this.envelope);
    this.envelope.connect(output.node);
    if (this.isMelodic) bus.pitch.connect(this.player.detune);
    this.player.start(at);
  }

  static isAudible(spec: VoiceSpec): boolean {
    return spec.gain > INAUDIBLE;
  }

  /** How much it would be missed if it were stolen at `time`. */
  weightAt(time: number): number {
    const isRising = time < this.at + this.spec.volume.delay + this.spec.volume.attack;
    const isReleased = time > this.placed.releaseAt;
    const level = isRising && !isReleased ? this.spec.gain : this.volume.valueAt(time);
    // A sample that doesn't loop dies away by itself.
    const left = Math.max(0, 1 - (time - this.at) / this.sampleSeconds);
    return level * left * left * this.bus.level * (isReleased && this.isMelodic ? 0.25 : 1);
  }

  /** Lays its envelopes out from `from` on, for the note's release as it now stands. */
  shapeAfter(from: number): void {
    const releaseAt = Math.max(this.placed.releaseAt, this.at + MIN_NOTE_SECONDS, from + 0.001);
    for (const { automation, curve } of this.shapes) {
      if (from > -Infinity) automation.cutAt(from);
      for (const point of curve(releaseAt)) if (point.at > from) automation.add(point);
    }
    const sampleEnd = this.at + this.sampleSeconds * (this.isMelodic ? SLOWEST : 1);
    this.endAt = Math.min(this.volume.last.at, sampleEnd);
  }

  /** Fades out quickly from `at`. */
  cut(at: number): void {
    if (at + CUT_SECONDS >= this.endAt) return;
    this.volume.cutAt(at);
    this.volume.glide(0, at + CUT_SECONDS, CUT_SECONDS);
    this.endBy(at + CUT_SECONDS);
  }

  /** For a voice that something else is silencing by then. */
  endBy(at: number): void {
    this.isCut = true;
    this.endAt = Math.min(this.endAt, at);
  }

  /** An engine may refuse a second stop, so this waits until the end cannot move any more. */
  stop(at: number): void {
    this.player.stop((this.stoppedAt = at));
    this.commands++;
    this.endBy(at);
  }

  get isStopped(): boolean {
    return this.stoppedAt < Infinity;
  }

  hasFinished(now: number): boolean {
    return now > Math.max(this.at, this.stoppedAt) + FINISHING_SECONDS;
  }

  dispose(): void {
    // On phones the channel would otherwise keep the param alive.
    if (this.isMelodic) this.bus.pitch.disconnect(this.player.detune);
    this.player.disconnect();
    this.filter?.disconnect();
    this.envelope.disconnect();
  }

  /** How many commands it has sent since it was last asked. */
  takeCommands(): number {
    let { commands } = this;
    for (const { automation } of this.shapes) commands += automation.takeCommands();
    this.commands = 0;
    return commands;
  }

  private get volume(): Automation {
    return this.shapes[0]!.automation;
  }

  private get isMelodic(): boolean {
    return !this.placed.note.patch.drums;
  }
}
