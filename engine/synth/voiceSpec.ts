import { GEN } from './bank/generators';
import { modulatorValue } from './bank/modulators';
import type { Region } from './bank/types';
import { clamp, readEnvelope, type Envelope } from './envelope';

/** One region as one note plays it. */
export interface VoiceSpec {
  /** Against playing the sample's frames at the context's rate. */
  cents: number;
  gain: number;
  /** From −1 to 1. */
  pan: number;
  volume: Envelope;
  /** Null when it would move neither pitch nor filter. */
  sweep: Envelope | null;
  pitchSweepCents: number;
  /** `roomCents` is how far up it can be swept and stay stable. */
  filter: { hertz: number; resonanceDb: number; sweepCents: number; roomCents: number } | null;
  /** Voices of one channel that share a class above 0 choke each other, as hi-hats do. */
  exclusiveClass: number;
}

/** Five octaves. With the shortest loop, this keeps a step through a sample inside its loop. */
export const MAX_CENTS = 6000;
/** About 14 kHz. A filter that stays above it is not worth a node. */
const OPEN_CUTOFF = 12900;
const LOWEST_KEY_HERTZ = 8.176;
/** A resonance of 0 means a flat response, which for a biquad is this. */
const FLAT_DB = -3.01;

export function voiceSpec(
  region: Region,
  playedKey: number,
  playedVelocity: number,
  contextRate: number,
): VoiceSpec {
  const values = region.generators.slice();
  const key = values[GEN.fixedKey]! >= 0 ? Math.min(values[GEN.fixedKey]!, 127) : playedKey;
  const velocity =
    values[GEN.fixedVelocity]! >= 0 ? Math.min(values[GEN.fixedVelocity]!, 127) : playedVelocity;
  for (let i = 0; i < region.modulators.length; i++) {
    const modulator = region.modulators[i]!;
    values[modulator.target]! += modulatorValue(modulator, key, velocity);
  }

  let cents =
    (key - region.rootKey) * values[GEN.scaleTuning]! +
    values[GEN.coarseTune]! * 100 +
    values[GEN.fineTune]! +
    region.correctionCents +
    1200 * Math.log2(region.sampleRate / contextRate);
  if (cents > MAX_CENTS) cents -= 1200 * Math.ceil((cents - MAX_CENTS) / 1200);
  const pitchSweepCents = Math.min(values[GEN.modEnvToPitch]!, MAX_CENTS - cents);

  const cutoff = clamp(values[GEN.cutoff]!, 1500, 13500);
  const sweepCents = clamp(values[GEN.modEnvToCutoff]!, -12000, 12000);
  const resonanceDb = clamp(values[GEN.resonance]! / 10, 0, 96);
  const isFiltered = cutoff + Math.min(0, sweepCents) < OPEN_CUTOFF;
  // A resonant peak lowers the rest of the sound by half its height.
  const attenuationDb = clamp(values[GEN.attenuation]! / 10, 0, 144) + resonanceDb / 2;
  const topHertz = 0.45 * contextRate;
  const hertz = Math.min(LOWEST_KEY_HERTZ * 2 ** (cutoff / 1200), topHertz);
  const roomCents = 1200 * Math.log2(topHertz / hertz);
  const isSwept = pitchSweepCents !== 0 || (isFiltered && sweepCents !== 0);
  return {
    cents,
    gain: 10 ** (-attenuationDb / 20),
    pan: clamp(values[GEN.pan]! / 500, -1, 1),
    volume: readEnvelope(values, GEN.volumeEnv, key),
    sweep: isSwept ? readEnvelope(values, GEN.modEnv, key) : null,
    pitchSweepCents,
    filter: isFiltered
      ? { hertz, resonanceDb: resonanceDb + FLAT_DB, sweepCents, roomCents }
      : null,
    exclusiveClass: values[GEN.exclusiveClass]!,
  };
}
