import type { Gain, SoundNode, SynthContext } from './context';

/** The phones' convolver costs about a quarter of a core for each second. */
const REVERB_SECONDS = 0.9;
const PRE_DELAY = 0.018;
const TAIL_DB = 48;

/** A room: two unlike runs of noise that die away, the high notes first. */
export function reverb(context: SynthContext, input: Gain): SoundNode {
  const { sampleRate } = context;
  const length = Math.round(REVERB_SECONDS * sampleRate);
  const impulse = context.frames(2, length);
  const decay = 10 ** (-TAIL_DB / 20 / length);
  let seed = 1;
  for (const side of [0, 1]) {
    const data = impulse.getChannelData(side);
    let level = 1;
    let smoothed = 0;
    let energy = 0;
    for (let i = Math.round(PRE_DELAY * sampleRate); i < length; i++) {
      seed = (seed * 16807) % 2147483647;
      smoothed += (seed / 2 ** 30 - 1 - smoothed) * (0.7 - (0.5 * i) / length);
      data[i] = smoothed * (level *= decay);
      energy += data[i]! ** 2;
    }
    const scale = 0.5 / Math.sqrt(energy);
    for (let i = 0; i < length; i++) data[i]! *= scale;
  }
  const convolver = context.convolver(impulse);
  input.connect(convolver);
  return convolver;
}

const CHORUS_TAPS = [
  { seconds: 0.011, hertz: 0.53, pan: -0.9 },
  { seconds: 0.017, hertz: 0.79, pan: 0.9 },
  { seconds: 0.024, hertz: 1.13, pan: 0 },
];
const CHORUS_DEPTH = 0.5;

/** A swept delay clicks on phones, so fixed delays swell and invert at unlike rates instead. */
export function chorus(context: SynthContext, input: Gain): SoundNode[] {
  return CHORUS_TAPS.map(({ seconds, hertz, pan }) => {
    const swell = context.bus(1, 0);
    const depth = context.bus(1, CHORUS_DEPTH);
    const lfo = context.sine(hertz);
    lfo.connect(depth);
    depth.connect(swell.gain);
    lfo.start();
    const delay = context.delay(seconds);
    const panner = context.panner(pan);
    input.connect(swell);
    swell.connect(delay);
    delay.connect(panner);
    return panner;
  });
}

/** The clipper sees the mix divided by this, so that it can round off peaks that far over. */
export const CLIP_RANGE = 4;
const KNEE = 0.7;
const CEILING = 0.98;

/** Leaves the mix alone up to the knee, and bends the rest under full scale. */
export function softClipCurve(): Float32Array<ArrayBuffer> {
  const half = 1024;
  return Float32Array.from({ length: 2 * half + 1 }, (_, i) => {
    const x = (Math.abs(i - half) / half) * CLIP_RANGE;
    const y = x <= KNEE ? x : KNEE + (CEILING - KNEE) * Math.tanh((x - KNEE) / (CEILING - KNEE));
    return i < half ? -y : y;
  });
}
