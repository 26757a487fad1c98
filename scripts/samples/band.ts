import { CHANNELS, EIGHTH, INTERVALS, pitchClassOf, type Sound, type Span } from './score';

export const DRUMS = {
  kick: 36,
  rim: 37,
  snare: 38,
  hat: 42,
  pedalHat: 44,
  lowTom: 45,
  highTom: 48,
  crash: 49,
  ride: 51,
  tambourine: 54,
};

const atOrAbove = (floor: number, pitchClass: number) => floor + ((pitchClass - floor + 120) % 12);

/** The chord within the octave above `floor`, so that each voice moves to its nearest note. */
export function voicing({ harmony }: Span, floor: number) {
  return INTERVALS[harmony.quality]
    .map(interval => atOrAbove(floor, pitchClassOf(harmony.root) + interval))
    .sort((low, high) => low - high);
}

const LOWEST_BASS = 31;

export const bassOf = ({ harmony }: Span) => atOrAbove(LOWEST_BASS, pitchClassOf(harmony.bass));

export const fifthOf = ({ harmony }: Span) =>
  atOrAbove(LOWEST_BASS, pitchClassOf(harmony.root) + 7);

/** Where in its span or bar and for how long, both in eighths, and how hard. */
export type Hit = [at: number, eighths: number, velocity: number];

const STRUM_TICKS = 7;

/** Plays `pitches` on each hit that falls within `time`, rolled a little from the lowest. */
export function play(
  channel: number,
  time: { tick: number; length?: number },
  pitches: number[],
  hits: Hit[],
): Sound[] {
  const { tick, length = Infinity } = time;
  return hits
    .filter(([at]) => at * EIGHTH < length)
    .flatMap(([at, eighths, velocity]) =>
      pitches.map((pitch, voice) => {
        const offset = at * EIGHTH + (channel === CHANNELS.guitar ? voice * STRUM_TICKS : 0);
        const end = Math.min((at + eighths) * EIGHTH, length) - 10;
        return { channel, pitch, velocity, tick: tick + offset, length: end - offset };
      }),
    );
}

export const drum = (bar: { tick: number }, pitch: number, velocity: number, beats: number[]) =>
  play(
    CHANNELS.drums,
    bar,
    [pitch],
    beats.map((at): Hit => [at, 0.5, at % 2 === 0 ? velocity : velocity - 14]),
  );

export const strings = (span: Span) =>
  play(CHANNELS.strings, span, voicing(span, span.energy === 3 ? 64 : 55), [
    [0, 8, 40 + 10 * span.energy],
  ]);

/** The last chord, held by everyone. */
export const lastChord = (span: Span): Sound[] => [
  ...play(CHANNELS.keys, span, voicing(span, 57), [[0, 8, 72]]),
  ...play(CHANNELS.guitar, span, voicing(span, 52), [[0, 8, 72]]),
  ...play(CHANNELS.bass, span, [bassOf(span)], [[0, 8, 88]]),
  ...strings(span),
  ...drum(span, DRUMS.crash, 70, [0]),
  ...drum(span, DRUMS.kick, 85, [0]),
];
