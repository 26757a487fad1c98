/** One channel of sound. */
export interface Wave {
  samples: ArrayLike<number>;
  sampleRate: number;
}

/** The part between two times, in seconds. */
export function during({ samples, sampleRate }: Wave, from: number, to = Infinity): Wave {
  const start = Math.max(0, Math.round(from * sampleRate));
  const length = Math.min(samples.length, Math.round(to * sampleRate)) - start;
  if (length <= 0) throw new RangeError(`There is no sound from ${from} s to ${to} s`);
  return { samples: Float32Array.from({ length }, (_, i) => samples[start + i]!), sampleRate };
}

/** The root mean square, where a full-scale square wave is 1. */
export function loudness({ samples }: Wave): number {
  let energy = 0;
  for (let i = 0; i < samples.length; i++) energy += samples[i]! ** 2;
  return Math.sqrt(energy / samples.length);
}

export function peak({ samples }: Wave): number {
  let most = 0;
  for (let i = 0; i < samples.length; i++) most = Math.max(most, Math.abs(samples[i]!));
  return most;
}

/** The sharpest bend in the wave. In a low, pure tone, a click stands far above the rest. */
export function sharpestBend({ samples }: Wave): number {
  let most = 0;
  for (let i = 2; i < samples.length; i++) {
    most = Math.max(most, Math.abs(samples[i]! - 2 * samples[i - 1]! + samples[i - 2]!));
  }
  return most;
}

/** The amplitude of the sine at one frequency. */
export const strengthAt = (wave: Wave, hertz: number) => spectrumOf(wave)(hertz);

/** Goertzel's recurrence, under a Hann window. */
function spectrumOf({ samples, sampleRate }: Wave): (hertz: number) => number {
  const { length } = samples;
  const { cos, PI } = Math;
  const windowed = Float64Array.from(samples, (x, i) => x * (1 - cos((2 * PI * i) / length)));
  return hertz => {
    const feedback = 2 * cos((2 * PI * hertz) / sampleRate);
    let last = 0;
    let before = 0;
    for (let i = 0; i < length; i++) {
      const next = windowed[i]! + feedback * last - before;
      before = last;
      last = next;
    }
    return (2 * Math.sqrt(Math.abs(last ** 2 + before ** 2 - feedback * last * before))) / length;
  };
}

export const hertzOf = (key: number) => 440 * 2 ** ((key - 69) / 12);

/** The strongest tone between two keys, as a MIDI key with a fraction. Give it 50 to 300 ms. */
export function pitchOf(wave: Wave, lowKey = 36, highKey = 108): number {
  const spectrum = spectrumOf(wave);
  const resolution = wave.sampleRate / wave.samples.length;
  const strongest = (from: number, to: number, step: number) => {
    let best = { hertz: NaN, strength: 0 };
    for (let hertz = from; hertz <= to; hertz += step) {
      const strength = spectrum(hertz);
      if (strength > best.strength) best = { hertz, strength };
    }
    return best.hertz;
  };
  let hertz = strongest(hertzOf(lowKey), hertzOf(highKey), resolution);
  for (let span = resolution; span > hertz / 20000; span /= 4) {
    hertz = strongest(hertz - span, hertz + span, span / 4);
  }
  return 69 + 12 * Math.log2(hertz / 440);
}

/** The loudness of each stretch of `seconds`. */
export function contour(wave: Wave, seconds: number): number[] {
  const count = Math.floor(wave.samples.length / wave.sampleRate / seconds);
  return Array.from({ length: count }, (_, i) =>
    loudness(during(wave, i * seconds, (i + 1) * seconds)),
  );
}

/** The times, to 5 ms, at which the sound rises through a quarter of its loudest. */
export function onsets(wave: Wave): number[] {
  const step = 0.005;
  const levels = contour(wave, step);
  const threshold = Math.max(...levels) / 4;
  return levels.flatMap((level, i) =>
    level > threshold && (levels[i - 1] ?? 0) <= threshold ? i * step : [],
  );
}
