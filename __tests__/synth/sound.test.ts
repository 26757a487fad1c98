import { GEN, ENV } from '../../engine/synth/bank/generators';
import { openBank } from '../../engine/synth/bank/openBank';
import { during, hertzOf, loudness, onsets, pitchOf, strengthAt } from '../support/audioAnalysis';
import { BAR, BEAT, hex } from '../support/midiBuilder';
import { dryFile } from './dryFile';
import { renderSong } from '../support/renderSong';
import { rangesOf, soundFont, type TestPreset } from '../support/soundFontBuilder';

const bankOf = (...presets: TestPreset[]) => openBank(rangesOf(soundFont(presets)));
const timecents = (seconds: number) => Math.round(1200 * Math.log2(seconds));
const decibels = (ratio: number) => 20 * Math.log10(ratio);
/** The middle of each beat of a rendering at 120 BPM. */
const beats = (wave: Parameters<typeof during>[0], count: number) =>
  Array.from({ length: count }, (_, beat) => during(wave, beat / 2 + 0.2, beat / 2 + 0.3));
const near = (values: number[], digits = 1) => values.map(value => expect.closeTo(value, digits));

describe('pitch', () => {
  test("a note is in tune whatever its sample's rate, with the zone's and the preset's tuning", async () => {
    const bank = await bankOf(
      { zones: [{ sampleRate: 22000 }] },
      {
        program: 1,
        generators: { [GEN.coarseTune]: 2 },
        zones: [{ generators: { [GEN.fineTune]: 50, [GEN.rootKey]: 57 } }],
      },
    );
    const file = dryFile().note(0, 60).program(BEAT, 1, 1).note(BEAT, 60);
    const { mono } = await renderSong(file.bytes(), { seconds: 1, bank });
    expect(beats(mono, 2).map(wave => pitchOf(wave))).toEqual(near([60, 74.5], 2));
  });

  test('bend follows its range, and a reset centres it', async () => {
    const file = dryFile().note(0, 60, { length: BAR }).pitchBend(0, 1, 4096);
    for (const [controller, value] of [
      [101, 0],
      [100, 0],
      [6, 12],
    ])
      file.controller(BEAT, 1, controller, value);
    file.pitchBend(2 * BEAT, 1, -8192).controller(3 * BEAT, 1, 121, 0);
    const { mono } = await renderSong(file.bytes(), { seconds: 2 });
    expect(beats(mono, 4).map(wave => pitchOf(wave))).toEqual(near([61, 66, 48, 60]));
  });

  test("the file's master tuning applies until a reset", async () => {
    const file = dryFile()
      .note(0, 60, { length: BAR })
      .sysEx(0, hex('7F 7F 04 04 00 43 F7'))
      .sysEx(BEAT, hex('7E 7F 09 01 F7'));
    const { mono } = await renderSong(file.bytes(), { seconds: 1 });
    expect(beats(mono, 2).map(wave => pitchOf(wave))).toEqual(near([63, 60]));
  });

  test('the modulation wheel adds vibrato', async () => {
    const file = dryFile().note(0, 84, { length: BAR }).controller(BEAT, 1, 1, 127);
    const { mono } = await renderSong(file.bytes(), { seconds: 1 });
    const spread = (from: number) => {
      const pitches = [0, 1, 2, 3, 4, 5].map(i =>
        pitchOf(during(mono, from + i * 0.03, from + i * 0.03 + 0.02), 80, 88),
      );
      return Math.max(...pitches) - Math.min(...pitches);
    };
    expect(spread(0.1)).toBeLessThan(0.02);
    expect(spread(0.6)).toBeGreaterThan(0.7);
  });
});

describe('loudness', () => {
  test('velocity, volume and expression each follow the square law', async () => {
    const file = dryFile()
      .note(0, 69, { velocity: 120 })
      .note(BEAT, 69, { velocity: 60, length: 3 * BEAT })
      .controller(2 * BEAT, 1, 7, 50)
      .controller(3 * BEAT, 1, 11, 64);
    const levels = beats((await renderSong(file.bytes(), { seconds: 2 })).mono, 4).map(loudness);
    expect(levels.map(level => decibels(level / levels[0]))).toEqual(near([0, -12, -24, -36], 0));
  });

  test("a note follows its zone's attack, decay, sustain and release", async () => {
    const generators = {
      [GEN.volumeEnv + ENV.attack]: timecents(0.2),
      [GEN.volumeEnv + ENV.decay]: timecents(2),
      [GEN.volumeEnv + ENV.sustain]: 125,
      [GEN.volumeEnv + ENV.release]: timecents(1),
    };
    const bank = await bankOf({ zones: [{ generators }] });
    const { mono } = await renderSong(
      dryFile()
        .note(0, 93, { length: 2 * BEAT })
        .note(BAR, 0)
        .bytes(),
      { seconds: 1.4, bank },
    );
    const level = (at: number) => loudness(during(mono, at - 0.002, at + 0.002));
    const relative = [0.1, 0.2, 0.325, 1.25].map(at => decibels(level(at) / level(0.8)));
    expect(relative).toEqual(near([6, 12, 6, -24], 0));
  });

  test('the sustain pedal holds a note until Reset All Controllers', async () => {
    const file = dryFile()
      .controller(0, 1, 64, 127)
      .note(0, 60)
      .controller(2 * BEAT, 1, 121, 0)
      .note(BAR, 60);
    const [down, sustained, reset] = beats(
      (await renderSong(file.bytes(), { seconds: 1.5 })).mono,
      3,
    ).map(loudness);
    expect(sustained / down).toBeCloseTo(1, 1);
    expect(reset).toBeLessThan(1e-6);
  });
});

describe("the bank's zones", () => {
  test('key and velocity choose among them', async () => {
    const bank = await bankOf({
      zones: [
        { keys: [0, 68] },
        { keys: [69, 127], velocities: [0, 63], hertz: 880 },
        { keys: [69, 127], velocities: [64, 127], hertz: 220 },
      ],
    });
    const file = dryFile()
      .note(0, 60)
      .note(BEAT, 69, { velocity: 63 })
      .note(2 * BEAT, 69, { velocity: 64 });
    const { mono } = await renderSong(file.bytes(), { seconds: 1.5, bank });
    expect(beats(mono, 3).map(wave => pitchOf(wave))).toEqual(near([60, 81, 57]));
  });

  test('the filter takes 12 dB an octave, and follows velocity and its envelope', async () => {
    const cutoffAt440 = { [GEN.cutoff]: 6900 };
    const bank = await bankOf(
      {},
      { program: 1, zones: [{ generators: cutoffAt440 }] },
      { program: 2, zones: [{ generators: cutoffAt440, modulators: [[2, GEN.cutoff, 1200]] }] },
      { program: 3, zones: [{ generators: { ...cutoffAt440, [GEN.modEnvToCutoff]: 9600 } }] },
    );
    const file = dryFile();
    for (const program of [0, 1, 2, 3])
      file.program(program * BEAT, 1, program).note(program * BEAT, 93, { velocity: 127 });
    const levels = beats((await renderSong(file.bytes(), { seconds: 2, bank })).mono, 4).map(
      loudness,
    );
    expect(levels.map(level => decibels(level / levels[0]))).toEqual(near([0, -24, -12.3, 0], 0));
  });

  test('a closed hi-hat chokes an open one, and a crash rings on', async () => {
    const drum = (key: number, hertz: number, exclusiveClass: number) => ({
      keys: [key, key] as [number, number],
      hertz,
      seconds: 2,
      generators: { [GEN.exclusiveClass]: exclusiveClass },
    });
    const bank = await bankOf({
      bank: 128,
      zones: [drum(42, 500, 1), drum(46, 1000, 1), drum(49, 2000, 0)],
    });
    const long = { channel: 10, length: BAR };
    const file = dryFile().note(0, 46, long).note(0, 49, long).note(BEAT, 42, long);
    const heard = beats((await renderSong(file.bytes(), { seconds: 1, bank })).mono, 2).map(wave =>
      [500, 1000, 2000].filter(hertz => strengthAt(wave, hertz) > 0.01),
    );
    expect(heard).toEqual([
      [1000, 2000],
      [500, 2000],
    ]);
  });

  test('a sample without a loop plays once, and one with a loop holds', async () => {
    const file = dryFile().note(0, 38, { channel: 10, length: BAR }).note(0, 60, { length: BAR });
    const [early, late] = beats((await renderSong(file.bytes(), { seconds: 1 })).mono, 2);
    expect([early, late].map(wave => strengthAt(wave, 1000) > 0.01)).toEqual([true, false]);
    expect(strengthAt(late, hertzOf(60))).toBeCloseTo(strengthAt(early, hertzOf(60)), 3);
  });

  test('notes start on time', async () => {
    const file = dryFile();
    for (const tick of [96, 480, 720, 1152]) file.note(tick, 81, { length: 48 });
    const { mono } = await renderSong(file.bytes(), { seconds: 1.4 });
    expect(onsets(mono)).toEqual(near([0.1, 0.5, 0.75, 1.2], 2));
  });
});
