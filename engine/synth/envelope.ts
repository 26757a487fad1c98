import { valueAt, type Point } from './automation';
import { ENV } from './bank/generators';

/** Times are in seconds. `decay` and `release` are for a fall through the whole range. */
export interface Envelope {
  delay: number;
  attack: number;
  hold: number;
  decay: number;
  /** How far through that range the decay falls, from 0 to 1. */
  fall: number;
  release: number;
}

/** A volume envelope's whole range, 96 dB, as a natural logarithm. */
const RANGE = (96 / 20) * Math.LN10;
/** A voice ends at this level, which is 72 dB down, to leave room for others. */
export const INAUDIBLE = 2.5e-4;
/** Any shorter and a note would end with a click. */
const MIN_RELEASE = 0.016;
const MIN_STAGE = 0.001;

export const clamp = (value: number, low: number, high: number) =>
  value < low ? low : value > high ? high : value;

const seconds = (timecents: number) => 2 ** (clamp(timecents, -12000, 8000) / 1200);
/** The standard's shortest time, about a millisecond, means none. */
const optional = (timecents: number) => (timecents <= -12000 ? 0 : seconds(timecents));

/** `first` is the number of the envelope's first generator. */
export function readEnvelope(generators: number[], first: number, key: number): Envelope {
  const keysBelowC = 60 - key;
  const hold = generators[first + ENV.hold]! + keysBelowC * generators[first + ENV.keyToHold]!;
  const decay = generators[first + ENV.decay]! + keysBelowC * generators[first + ENV.keyToDecay]!;
  return {
    delay: optional(generators[first + ENV.delay]!),
    attack: seconds(generators[first + ENV.attack]!),
    hold: optional(hold),
    decay: seconds(decay),
    fall: clamp(generators[first + ENV.sustain]! / 1000, 0, 1),
    release: Math.max(MIN_RELEASE, seconds(generators[first + ENV.release]!)),
  };
}

/** A voice's gain from its start to its silence. Decay and release are even in decibels. */
export function volumeCurve(envelope: Envelope, peak: number, at: number, releaseAt: number) {
  const sustain = Math.max(INAUDIBLE, peak * Math.exp(-RANGE * envelope.fall));
  const decay = (envelope.decay * Math.log(peak / sustain)) / RANGE;
  const points = rise(envelope, peak, at);
  if (sustain < peak) fallTo(points, sustain, decay, 'exponential');
  if (sustain === INAUDIBLE && points[points.length - 1]!.at <= releaseAt) return points;

  const level = endAt(points, releaseAt);
  if (level > INAUDIBLE) {
    const release = (envelope.release * Math.log(level / INAUDIBLE)) / RANGE;
    fallTo(points, INAUDIBLE, release, 'exponential');
  }
  return points;
}

/** The modulation envelope, as cents from `base` to `base + depth`. */
export function sweepCurve(
  envelope: Envelope,
  base: number,
  depth: number,
  at: number,
  releaseAt: number,
) {
  const points = rise(envelope, 1, at);
  if (envelope.fall > 0)
    fallTo(points, 1 - envelope.fall, envelope.decay * envelope.fall, 'linear');
  const level = endAt(points, releaseAt);
  if (level > 0) fallTo(points, 0, envelope.release * level, 'linear');
  for (const point of points) point.value = base + depth * point.value;
  return points;
}

/** A linear curve with all that lies above `ceiling` cut off flat. */
export function capped(points: Point[], ceiling: number): Point[] {
  return points.flatMap((point, i) => {
    const from = points[i - 1];
    const own = { ...point, value: Math.min(point.value, ceiling) };
    if (!from || point.curve === 'step' || from.value > ceiling === point.value > ceiling)
      return own;
    const progress = (ceiling - from.value) / (point.value - from.value);
    return [{ ...point, at: from.at + (point.at - from.at) * progress, value: ceiling }, own];
  });
}

function rise({ delay, attack, hold }: Envelope, peak: number, at: number): Point[] {
  const points: Point[] = [
    { at: at + delay, value: 0, curve: 'step' },
    { at: at + delay + attack, value: peak, curve: 'linear' },
  ];
  if (hold > 0) points.push({ at: at + delay + attack + hold, value: peak, curve: 'step' });
  return points;
}

function fallTo(points: Point[], value: number, duration: number, curve: Point['curve']): void {
  points.push({ at: points[points.length - 1]!.at + Math.max(duration, MIN_STAGE), value, curve });
}

/** Cuts a curve short, and returns its value there. */
function endAt(points: Point[], at: number): number {
  const value = valueAt(points, at);
  let curve: Point['curve'] = 'step';
  while (points.length > 0 && points[points.length - 1]!.at >= at) curve = points.pop()!.curve;
  points.push({ at, value, curve });
  return value;
}
