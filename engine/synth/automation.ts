import type { Param } from './context';

type Curve = 'step' | 'linear' | 'exponential';

/** A value at a time, and how it is reached from the point before. */
export interface Point {
  at: number;
  value: number;
  curve: Curve;
}

export function valueAt(points: readonly Point[], time: number): number {
  let from = points[0]!;
  for (let i = 1; i < points.length; i++) {
    const to = points[i]!;
    if (to.at > time) {
      if (to.curve === 'step' || time <= from.at) break;
      const progress = (time - from.at) / (to.at - from.at);
      return to.curve === 'linear'
        ? from.value + (to.value - from.value) * progress
        : from.value * (to.value / from.value) ** progress;
    }
    from = to;
  }
  return from.value;
}

/**
 * A param with a copy of its schedule. Engines disagree about holding a param in mid-ramp, so we
 * work out the value ourselves and use only steps and the two plain ramps.
 */
export class Automation {
  /** How many commands have gone to the param since `takeCommands()`. */
  private commands = 0;
  private readonly points: Point[];

  constructor(
    private readonly param: Param,
    initial: number,
  ) {
    this.points = [{ at: -Infinity, value: initial, curve: 'step' }];
  }

  get last(): Point {
    return this.points[this.points.length - 1]!;
  }

  valueAt(time: number): number {
    return valueAt(this.points, time);
  }

  /** Points come in order of time. */
  add(point: Point): void {
    const { at, value, curve } = point;
    if (curve === 'step') this.param.setValueAtTime(value, at);
    else if (curve === 'linear') this.param.linearRampToValueAtTime(value, at);
    else this.param.exponentialRampToValueAtTime(value, at);
    this.points.push(point);
    this.commands++;
  }

  /** Ramps to a value over the `seconds` before `at`, or from the last point if that is nearly as late. */
  glide(value: number, at: number, seconds: number): void {
    const { last } = this;
    if (value === last.value) return;
    if (at - last.at > 2 * seconds)
      this.add({ at: at - seconds, value: last.value, curve: 'step' });
    this.add({ at: Math.max(at, last.at + seconds / 2), value, curve: 'linear' });
  }

  /** Drops all that follows `at`, leaving the curve up to there as it was. */
  cutAt(at: number): void {
    if (this.last.at <= at) return;
    const value = this.valueAt(at);
    const index = this.points.findIndex(point => point.at >= at);
    const { curve } = this.points.splice(index)[0]!;
    this.param.cancelScheduledValues(at);
    this.commands++;
    this.add({ at, value, curve });
  }

  forgetBefore(time: number): void {
    while (this.points.length > 1 && this.points[1]!.at < time) this.points.shift();
  }

  takeCommands(): number {
    const { commands } = this;
    this.commands = 0;
    return commands;
  }
}
