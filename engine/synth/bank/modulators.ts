import { GEN } from './generators';
import type { Modulator } from './types';

const SOURCE = { none: 0, velocity: 2, key: 3 };
const INDEX_BITS = 0x7f;
const IS_CONTROLLER = 0x80;
const FALLING = 0x100;
const BIPOLAR = 0x200;
const CURVE = { concave: 1, convex: 2, switch: 3 };
const ABSOLUTE = 2;

/**
 * The standard's default from velocity to the filter is left out. Its text contradicts itself, and
 * banks are voiced on players that ignore it.
 */
export const DEFAULT_MODULATORS: Modulator[] = [
  {
    source: (CURVE.concave << 10) | FALLING | SOURCE.velocity,
    target: GEN.attenuation,
    amount: 960,
    amountSource: SOURCE.none,
    transform: 0,
  },
];

/** `later` replaces each of `earlier` that has the same sources and target. */
export function overridden(earlier: Modulator[], later: Modulator[]): Modulator[] {
  const kept = earlier.filter(
    a =>
      !later.some(
        b => a.source === b.source && a.target === b.target && a.amountSource === b.amountSource,
      ),
  );
  return kept.concat(later);
}

const isFixed = (source: number) =>
  !(source & IS_CONTROLLER) && Object.values(SOURCE).includes(source & INDEX_BITS);

/** Whether its value is known at note-on. Controllers act on the channel instead. */
export const actsAtNoteOn = ({ source, amountSource, amount }: Modulator) =>
  amount !== 0 && isFixed(source) && isFixed(amountSource);

export function modulatorValue(modulator: Modulator, key: number, velocity: number): number {
  const value =
    modulator.amount *
    sourceValue(modulator.source, key, velocity) *
    sourceValue(modulator.amountSource, key, velocity);
  return modulator.transform === ABSOLUTE ? Math.abs(value) : value;
}

function sourceValue(source: number, key: number, velocity: number): number {
  const index = source & INDEX_BITS;
  if (index === SOURCE.none) return 1;
  const rising = (index === SOURCE.key ? key : velocity) / 127;
  const x = source & FALLING ? 1 - rising : rising;
  const curve = source >> 10;
  if (!(source & BIPOLAR)) return shaped(curve, x);
  const magnitude = curve === CURVE.switch ? 1 : shaped(curve, Math.abs(2 * x - 1));
  return x < 0.5 ? -magnitude : magnitude;
}

function shaped(curve: number, x: number): number {
  if (curve === CURVE.concave) return concave(x);
  if (curve === CURVE.convex) return 1 - concave(1 - x);
  return curve === CURVE.switch ? Math.round(x) : x;
}

/** At 96 dB of attenuation, this makes amplitude follow the square of its input. */
const concave = (x: number) => Math.min(1, (-40 / 96) * Math.log10(1 - x));
