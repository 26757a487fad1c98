/** The SoundFont 2 generators that the synthesizer uses, by their numbers in that standard. */
export const GEN = {
  startOffset: 0,
  endOffset: 1,
  loopStartOffset: 2,
  loopEndOffset: 3,
  startCoarseOffset: 4,
  modEnvToPitch: 7,
  cutoff: 8,
  resonance: 9,
  modEnvToCutoff: 11,
  endCoarseOffset: 12,
  pan: 17,
  /** The first of an envelope's eight. */
  modEnv: 25,
  volumeEnv: 33,
  instrument: 41,
  keyRange: 43,
  velocityRange: 44,
  loopStartCoarseOffset: 45,
  fixedKey: 46,
  fixedVelocity: 47,
  attenuation: 48,
  loopEndCoarseOffset: 50,
  coarseTune: 51,
  fineTune: 52,
  sample: 53,
  sampleModes: 54,
  scaleTuning: 56,
  exclusiveClass: 57,
  rootKey: 58,
} as const;

/** Where each generator stands among an envelope's eight. */
export const ENV = {
  delay: 0,
  attack: 1,
  hold: 2,
  decay: 3,
  sustain: 4,
  release: 5,
  keyToHold: 6,
  keyToDecay: 7,
} as const;

export const GENERATOR_COUNT = 61;
const INSTANT = -12000;

export function defaultGenerators(): number[] {
  const values = new Array<number>(GENERATOR_COUNT).fill(0);
  for (const envelope of [GEN.modEnv, GEN.volumeEnv]) {
    for (const stage of [ENV.delay, ENV.attack, ENV.hold, ENV.decay, ENV.release]) {
      values[envelope + stage] = INSTANT;
    }
  }
  values[GEN.cutoff] = 13500;
  values[GEN.scaleTuning] = 100;
  values[GEN.fixedKey] = values[GEN.fixedVelocity] = values[GEN.rootKey] = -1;
  return values;
}

/** A preset adds to its instrument's generators, except to these. */
export const INSTRUMENT_ONLY: readonly number[] = [
  GEN.startOffset,
  GEN.endOffset,
  GEN.loopStartOffset,
  GEN.loopEndOffset,
  GEN.startCoarseOffset,
  GEN.endCoarseOffset,
  GEN.loopStartCoarseOffset,
  GEN.loopEndCoarseOffset,
  GEN.fixedKey,
  GEN.fixedVelocity,
  GEN.sampleModes,
  GEN.exclusiveClass,
  GEN.rootKey,
];
