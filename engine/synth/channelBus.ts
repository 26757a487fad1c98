import { restingSound, type ChannelSound } from '../playback/channelState';
import { isSameStrip, mixedLevel, type Strip } from '../playback/mixer';
import { stretched } from '../playback/sink';
import { Automation } from './automation';
import type { CommandBudget } from './commandBudget';
import type { Gain, Param, SoundNode, SynthContext } from './context';
import { clamp } from './envelope';
import type { Master } from './master';

/**
 * Moves closer than this are merged, since a param on phones silently drops all but 64 waiting
 * events. It is also how long a move takes, which is enough not to click.
 */
export const MOVE_SECONDS = 0.014;
/** How far ahead of the clock a change made now is placed, so that it arrives in time. */
export const SOON = 0.01;
const VIBRATO_CENTS = 50;
const PAN_PLACES = 4;

interface Move {
  at: number;
  sound: ChannelSound;
  /** False from a Stop onwards. */
  open: boolean;
}

interface Lane {
  automation: Automation;
  valueOf(move: Move): number;
}

/** One MIDI channel's volume, pan, sends and pitch, following the file under the user's strip. */
export class ChannelBus {
  /** About what building one sends to the phones' engine. */
  static readonly COMMANDS = 20;
  /** Bend, vibrato and KEY in cents, for the `detune` of melodic voices. */
  readonly pitch: Gain;
  private readonly input: Gain;
  private readonly places = new Map<number, SoundNode>();
  private readonly volume: Automation;
  private readonly lanes: Lane[];
  /** The first is in force. */
  private moves: Move[];
  private written = 1;
  private isStale = false;

  constructor(
    private readonly context: SynthContext,
    private readonly budget: CommandBudget,
    master: Master,
    channel: number,
    private strip: Strip,
  ) {
    this.input = context.bus(2, 0);
    const panner = context.panner(0);
    master.silence.connect(this.input);
    this.input.connect(panner);
    panner.connect(master.dry);
    const send = (from: SoundNode, to: Gain) => {
      const amount = context.bus(1, 0);
      from.connect(amount);
      amount.connect(to);
      return amount.gain;
    };

    this.pitch = context.bus(1, 1);
    const bend = context.constant(0);
    bend.connect(this.pitch);
    bend.start();
    master.key.connect(this.pitch);
    this.pitch.connect(master.drain);

    const lane = (param: Param, valueOf: Lane['valueOf']) => ({
      automation: new Automation(param, 0),
      valueOf,
    });
    this.lanes = [
      lane(this.input.gain, move => this.gainOf(move)),
      lane(panner.pan, move => this.panOf(move)),
      lane(
        send(panner, master.reverb),
        ({ sound }) => mixedLevel('reverb', sound, this.strip) / 127,
      ),
      lane(
        send(panner, master.chorus),
        ({ sound }) => mixedLevel('chorus', sound, this.strip) / 127,
      ),
      lane(bend.offset, ({ sound }) => sound.cents),
      lane(send(master.vibrato, this.pitch), ({ sound }) => sound.modulation * VIBRATO_CENTS),
    ];
    this.volume = this.lanes[0]!.automation;
    this.moves = [{ at: -Infinity, sound: restingSound(channel), open: false }];
  }

  /** How loud the channel is at the end of what has been scheduled. */
  get level(): number {
    return this.volume.last.value;
  }

  /** Where a voice plugs in for its zone's own pan, and the gain that it then needs. */
  inputAt(pan: number): { node: SoundNode; gain: number } {
    const place = Math.round(pan * PAN_PLACES) / PAN_PLACES;
    if (place === 0) return { node: this.input, gain: Math.SQRT1_2 };
    let node = this.places.get(place);
    if (!node) {
      this.places.set(place, (node = this.context.panner(place)));
      node.connect(this.input);
      this.budget.spend(2);
    }
    return { node, gain: 1 };
  }

  follow(sound: ChannelSound, at: number): void {
    this.append({ at, sound, open: true });
  }

  setStrip(strip: Strip): void {
    if (!isSameStrip(strip, this.strip)) this.isStale = true;
    this.strip = strip;
  }

  stretch(from: number, factor: number): void {
    const later = this.takeMovesAfter(from);
    for (const move of later) this.append({ ...move, at: stretched(move.at, from, factor) });
  }

  /** Fades out from `at`. It does not wait for room in the budget. */
  close(at: number): void {
    this.takeMovesAfter(at);
    const { sound } = this.moves[this.moves.length - 1]!;
    this.written = this.moves.push({ at: at + MOVE_SECONDS, sound, open: false });
    this.volume.cutAt(at);
    this.volume.glide(0, at + MOVE_SECONDS, MOVE_SECONDS);
    this.budget.spend(this.volume.takeCommands());
  }

  /** Sends the moves up to `until` to the params, as far as the budget allows. */
  write(until: number): void {
    const isDue = () => this.written < this.moves.length && this.moves[this.written]!.at <= until;
    if (this.isStale && this.budget.hasRoom()) this.rewrite();
    while (!this.isStale && isDue() && this.budget.hasRoom()) {
      this.glideTo(this.moves[this.written]!, this.moves[this.written++]!.at);
    }
  }

  forgetBefore(time: number): void {
    if (this.written < 2 || this.moves[1]!.at >= time) return;
    while (this.written > 1 && this.moves[1]!.at < time) {
      this.moves.shift();
      this.written--;
    }
    for (const { automation } of this.lanes) automation.forgetBefore(time);
  }

  private append(move: Move): void {
    const last = this.moves[this.moves.length - 1]!;
    if (this.written < this.moves.length && move.at <= last.at && last.open)
      last.sound = move.sound;
    else this.moves.push({ ...move, at: Math.max(move.at, last.at + MOVE_SECONDS) });
  }

  private takeMovesAfter(time: number): Move[] {
    const index = this.moves.findIndex((move, i) => i > 0 && move.at > time);
    if (index < 0) return [];
    if (index < this.written) this.isStale = true;
    this.written = Math.min(this.written, index);
    return this.moves.splice(index);
  }

  /** Takes back what the params were told, and starts again from the move in force. */
  private rewrite(): void {
    const from = this.context.now() + SOON;
    const at = from + MOVE_SECONDS;
    for (const { automation } of this.lanes) automation.cutAt(from);
    this.written = 1;
    while (this.written < this.moves.length && this.moves[this.written]!.at <= at + SOON)
      this.written++;
    this.isStale = false;
    this.glideTo(this.moves[this.written - 1]!, at);
  }

  private glideTo(move: Move, at: number): void {
    const when = Math.max(at, this.context.now() + MOVE_SECONDS);
    let commands = 0;
    for (const { automation, valueOf } of this.lanes) {
      automation.glide(valueOf(move), when, MOVE_SECONDS);
      commands += automation.takeCommands();
    }
    this.budget.spend(commands);
  }

  private panOf({ sound }: Move): number {
    return clamp(mixedLevel('pan', sound, this.strip) / 63, -1, 1);
  }

  private gainOf(move: Move): number {
    if (!move.open || this.strip.silent) return 0;
    const loudness = (mixedLevel('volume', move.sound, this.strip) / 127) * move.sound.expression;
    // A stereo panner piles one side onto the other, which would make a panned channel louder.
    return loudness ** 2 / Math.sqrt(1 + Math.sin((Math.abs(this.panOf(move)) * Math.PI) / 2));
  }
}
