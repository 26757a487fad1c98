import type { Patch } from './channelState';

/** A note with its whole life known, in milliseconds at the written tempo. */
export interface ScoreNote {
  kind: 'note';
  ms: number;
  keyUpMs: number;
  /** When it starts to die away: the key is up and so is the sustain pedal. */
  releaseMs: number;
  channel: number;
  pitch: number;
  velocity: number;
  patch: Patch;
}

/** Finds the end of each of one channel's notes, as its events are fed in order. */
export class Keyboard {
  private readonly down: (ScoreNote[] | undefined)[] = [];
  private readonly latest: (ScoreNote | undefined)[] = [];
  private sustained: ScoreNote[] = [];

  /**
   * `unpaired` counts each pitch's note-ons that get no note-off. Where all do, overlapping
   * notes end in the order that they began. Elsewhere that order would leave every later
   * note hanging, so a note-off ends the latest.
   */
  constructor(private readonly unpaired: readonly number[]) {}

  press(note: ScoreNote): void {
    const earlier = this.latest[note.pitch];
    if (earlier) end(earlier, note.ms);
    this.latest[note.pitch] = note;
    (this.down[note.pitch] ??= []).push(note);
  }

  lift(pitch: number, ms: number, sustain: boolean): void {
    const note = this.unpaired[pitch] ? this.latest[pitch] : this.down[pitch]?.shift();
    if (note) this.keyUp(note, ms, sustain);
  }

  liftAll(ms: number, sustain: boolean): void {
    this.latest.forEach(note => note && this.keyUp(note, ms, sustain));
  }

  liftPedal(ms: number): void {
    if (this.sustained.length === 0) return;
    for (const note of this.sustained) end(note, ms);
    this.sustained = [];
  }

  private keyUp(note: ScoreNote, ms: number, sustain: boolean): void {
    if (note.keyUpMs <= ms) return;
    note.keyUpMs = ms;
    if (sustain) this.sustained.push(note);
    else end(note, ms);
  }
}

function end(note: ScoreNote, ms: number): void {
  if (ms < note.keyUpMs) note.keyUpMs = ms;
  if (ms < note.releaseMs) note.releaseMs = ms;
}
