import { GEN } from '../../engine/synth/bank/generators';
import { openBank } from '../../engine/synth/bank/openBank';
import {
  contour,
  during,
  hertzOf,
  loudness,
  onsets,
  peak,
  pitchOf,
  sharpestBend,
  strengthAt,
  type Wave,
} from '../support/audioAnalysis';
import { BAR, BEAT, hex } from '../support/midiBuilder';
import { LEAD_IN, renderSong, type Rendering } from '../support/renderSong';
import { rangesOf, soundFont, type TestZone } from '../support/soundFontBuilder';
import { dryFile } from './dryFile';

const SILENT = 1e-6;
const strip = (channel: number, settings: object) => ({
  channel,
  mute: false,
  solo: false,
  ...settings,
});
const heldNote = () =>
  dryFile()
    .note(0, 60, { length: BAR })
    .note(2 * BAR, 60);
/** Half a second into the song, the user sets channel 1's strip. */
const withStrip = (settings: object, file = heldNote(), seconds = 1.2) =>
  renderSong(file.bytes(), {
    seconds,
    actions: { 0.5: ({ change }) => change({ mixer: [strip(1, settings)] }) },
  });
const keysIn = (wave: Wave, keys: number[]) =>
  keys.filter(key => strengthAt(wave, hertzOf(key)) > 0.005);

describe('KEY', () => {
  test('re-pitches a held note within 30 ms, and it ends when it should', async () => {
    const file = dryFile()
      .note(0, 84, { length: BAR })
      .note(2 * BAR, 60);
    const { mono } = await renderSong(file.bytes(), {
      seconds: 2.3,
      actions: { 0.5: ({ change }) => change({ keyOffset: 1 }) },
    });
    expect(pitchOf(during(mono, 0.4, 0.5))).toBeCloseTo(84, 1);
    expect(pitchOf(during(mono, 0.51, 0.53))).toBeCloseTo(85, 1);
    expect(pitchOf(during(mono, 1.9, 2))).toBeCloseTo(85, 1);
    expect(peak(during(mono, 2.05))).toBeLessThan(SILENT);
  });

  test('moves notes that were waiting and notes made later alike, and never a drum', async () => {
    const file = dryFile()
      .sysEx(0, hex('41 10 42 12 40 1A 15 02 0F F7'))
      .note(BEAT, 60)
      .note(2 * BEAT, 38, { channel: 10 })
      .note(3 * BEAT, 60)
      .note(4 * BEAT, 38, { channel: 11 });
    const { mono } = await renderSong(file.bytes(), {
      seconds: 2.3,
      actions: { 0.4: ({ change }) => change({ keyOffset: 2 }) },
    });
    const pitches = [0.6, 1.1, 1.6, 2.1].map(at => pitchOf(during(mono, at, at + 0.1)));
    expect(pitches).toEqual([62, 83.21, 62, 83.21].map(key => expect.closeTo(key, 1)));
  });

  test('set while stopped, it holds from the next Play', async () => {
    const { mono } = await renderSong(heldNote().bytes(), {
      seconds: 0.8,
      actions: {
        0.2: ({ sequencer }) => sequencer.stop(),
        0.3: ({ change }) => change({ keyOffset: -3 }),
        0.4: ({ sequencer }) => sequencer.play(),
      },
    });
    expect(pitchOf(during(mono, 0.6))).toBeCloseTo(57, 1);
  });

  test("later notes take the new key's own sample once it has been read", async () => {
    const zones = [{ keys: [0, 60] }, { keys: [61, 127], hertz: 880 }] as TestZone[];
    const { mono } = await renderSong(
      dryFile()
        .note(3 * BEAT, 60)
        .bytes(),
      {
        seconds: 1.8,
        bank: await openBank(rangesOf(soundFont([{ zones }]))),
        actions: {
          0: ({ change }) => change({ keyOffset: 2 }),
          0.2: ({ synth, midi }) => synth.prepare(midi, 2),
        },
      },
    );
    expect(pitchOf(during(mono, 1.6, 1.7))).toBeCloseTo(74, 1);
  });

  test('does not wait for the disk when the new key needs another sample', async () => {
    const file = rangesOf(soundFont([{ zones: [{ keys: [0, 60] }, { keys: [61, 127] }] }]));
    const { mono } = await renderSong(
      dryFile()
        .note(3 * BEAT, 60)
        .bytes(),
      {
        seconds: 1.8,
        bank: await openBank(file),
        actions: {
          0: ({ change, synth, midi }) => {
            file.read = () => new Promise(() => {});
            change({ keyOffset: 12 });
            void synth.prepare(midi, 12);
          },
        },
      },
    );
    expect(pitchOf(during(mono, 1.6, 1.7))).toBeCloseTo(72, 1);
  });
});

describe('tempo', () => {
  const pulses = dryFile();
  for (let beat = 0; beat < 6; beat++) pulses.note(beat * BEAT, 81, { length: 60 });

  test('spaces the notes', async () => {
    const { mono } = await renderSong(pulses.bytes(), { seconds: 1, performance: { bpm: 200 } });
    expect(onsets(mono)).toEqual([0, 0.3, 0.6, 0.9].map(time => expect.closeTo(time, 2)));
  });

  test('a change reaches notes that were already scheduled, once each', async () => {
    const at = 0.6;
    const { mono } = await renderSong(pulses.bytes(), {
      seconds: 1.8,
      actions: { [at]: ({ change }) => change({ bpm: 240 }) },
    });
    const third = at + LEAD_IN + (1 - at - LEAD_IN) / 2;
    const expected = [0, 0.5, third, third + 0.25, third + 0.5, third + 0.75];
    expect(onsets(mono).map((time, i) => Math.abs(time - expected[i]) < 0.008)).toEqual(
      expected.map(() => true),
    );
  });

  test("a held note's end and the file's controllers move with it", async () => {
    const file = dryFile()
      .note(0, 60, { length: 2 * BEAT })
      .pitchBend(720, 1, 4096)
      .note(BAR, 60);
    const { mono } = await renderSong(file.bytes(), {
      seconds: 1.8,
      actions: { 0.3: ({ change }) => change({ bpm: 60 }) },
    });
    expect(pitchOf(during(mono, 0.95, 1.05))).toBeCloseTo(60, 1);
    expect(pitchOf(during(mono, 1.45, 1.55))).toBeCloseTo(61, 1);
    expect(peak(during(mono, 1.63))).toBeLessThan(SILENT);
  });
});

describe('the mixer, while a note is held', () => {
  test('mute, solo and MLD choose who is heard', async () => {
    const file = dryFile();
    for (const [channel, key] of [
      [1, 60],
      [2, 67],
      [4, 76],
    ])
      file.note(0, key, { channel, length: BAR });
    const { mono } = await renderSong(file.bytes(), {
      seconds: 1.5,
      actions: {
        0.3: ({ change }) => change({ mixer: [strip(1, { mute: true })] }),
        0.6: ({ change }) => change({ mixer: [strip(2, { solo: true })] }),
        0.9: ({ change }) => change({ mixer: [], melodyMuted: true }),
        1.2: ({ change }) => change({ melodyMuted: false }),
      },
    });
    const heard = [0, 0.3, 0.6, 0.9, 1.2].map(at =>
      keysIn(during(mono, at + 0.04, at + 0.14), [60, 67, 76]),
    );
    expect(heard).toEqual([[60, 67, 76], [67, 76], [67], [60, 67], [60, 67, 76]]);
  });

  test("volume acts at once, and scales the file's moves that were already scheduled", async () => {
    const { mono } = await withStrip({ volume: 50 }, heldNote().controller(720, 1, 7, 50));
    const level = (at: number) =>
      loudness(during(mono, at, at + 0.15)) / loudness(during(mono, 0.2, 0.35));
    expect([level(0.55), level(0.9)]).toEqual([
      expect.closeTo(1 / 4, 2),
      expect.closeTo(1 / 16, 2),
    ]);
  });

  test.each([
    [-64, 'left', 'right'],
    [63, 'right', 'left'],
  ] as const)('pan %i moves it to the %s at the same power', async (pan, near, far) => {
    const sides = await withStrip({ pan });
    const before = loudness(during(sides[near], 0.1, 0.4));
    expect(loudness(during(sides[far], 0.1, 0.4))).toBeCloseTo(before, 5);
    expect(loudness(during(sides[near], 0.6)) / before).toBeCloseTo(Math.SQRT2, 1);
    expect(peak(during(sides[far], 0.6))).toBeLessThan(SILENT);
  });

  test("a zone's own pan is kept", async () => {
    const bank = await openBank(
      rangesOf(soundFont([{ zones: [{ generators: { [GEN.pan]: -500 } }] }])),
    );
    const { left, right } = await renderSong(heldNote().bytes(), { seconds: 0.2, bank });
    expect([peak(left) > 0.05, peak(right) < SILENT]).toEqual([true, true]);
  });

  test('reverb leaves a tail that dies away', async () => {
    const file = () =>
      dryFile()
        .note(0, 60, { length: 2 * BEAT })
        .note(2 * BAR, 60);
    const tail = async (reverb: number) =>
      contour(during((await withStrip({ reverb }, file(), 2.1)).left, 1.05), 0.2);
    const [dry, wet] = [await tail(0), await tail(127)];
    expect(dry[0]).toBeLessThan(SILENT);
    expect(wet[0]).toBeGreaterThan(0.003);
    expect(wet[2]).toBeLessThan(wet[0] / 4);
  });

  test('chorus makes a steady tone move, and differ between the sides', async () => {
    const { left, right } = await withStrip({ chorus: 127 }, heldNote(), 1.9);
    const swing = (wave: Wave) => Math.max(...contour(wave, 0.1)) / Math.min(...contour(wave, 0.1));
    expect(swing(during(left, 0.1, 0.5))).toBeLessThan(1.02);
    expect(swing(during(left, 0.6))).toBeGreaterThan(1.3);
    expect(contour(during(left, 0.6), 0.1)).not.toEqual(
      contour(during(right, 0.6), 0.1).map(level => expect.closeTo(level, 2)),
    );
  });
});

describe('clean sound', () => {
  const song = () =>
    dryFile()
      .controller(0, 1, 64, 127)
      .note(0, 48)
      .note(720, 48, { length: 2 * BAR })
      .bytes();
  /** Cutting this tone off dead bends the wave by up to 0.047. */
  const CLICK = 0.001;

  test.each<[string, NonNullable<Rendering['actions']>[number]]>([
    ['Stop', ({ sequencer }) => sequencer.stop()],
    ['a seek', ({ sequencer }) => sequencer.seek(2000)],
    ['KEY', ({ change }) => change({ keyOffset: 2 })],
    ['a new tempo', ({ change }) => change({ bpm: 90 })],
    ['Mute', ({ change }) => change({ mixer: [strip(1, { mute: true })] })],
    ['pan', ({ change }) => change({ mixer: [strip(1, { pan: 63 })] })],
  ])('%s makes no click', async (_, action) => {
    const { left } = await renderSong(song(), { seconds: 0.7, actions: { 0.5: action } });
    expect(peak(during(left, 0.4, 0.5))).toBeGreaterThan(0.03);
    expect(sharpestBend(during(left, 0.4, 0.61))).toBeLessThan(CLICK);
  });

  test('Stop silences a sustained note and those that were waiting', async () => {
    const { mono } = await renderSong(song(), {
      seconds: 1.5,
      actions: { 0.6: ({ sequencer }) => sequencer.stop() },
    });
    expect(peak(during(mono, 0.63))).toBeLessThan(SILENT);
  });

  test('after a seek, nothing from the old place is heard, and its bend is gone', async () => {
    const file = dryFile()
      .pitchBend(0, 1, 8191)
      .note(0, 48, { length: BAR })
      .note(720, 55)
      .pitchBend(BAR, 1, 0)
      .note(2 * BAR, 72, { length: BAR });
    const { mono } = await renderSong(file.bytes(), {
      seconds: 1.2,
      actions: { 0.5: ({ sequencer }) => sequencer.seek(4000) },
    });
    expect(keysIn(during(mono, 0.7), [48, 50, 55, 57, 72, 74])).toEqual([72]);
  });

  test('a held note ends at the trial limit', async () => {
    const { mono } = await renderSong(heldNote().bytes(), {
      seconds: 1.6,
      actions: { 0: ({ sequencer }) => sequencer.setLimit(1200) },
    });
    expect(peak(during(mono, 1.2, 1.28))).toBeGreaterThan(0.03);
    // Setting a limit restarts the song, which takes a lead-in.
    expect(peak(during(mono, 1.21 + LEAD_IN))).toBeLessThan(SILENT);
  });

  test('sixteen channels in unison at full level stay under full scale', async () => {
    const file = dryFile();
    for (let channel = 1; channel <= 16; channel++)
      file.controller(0, channel, 7, 127).note(0, 60, { channel, velocity: 127 });
    const { left } = await renderSong(file.bytes(), { seconds: 0.4 });
    expect(peak(left)).toBeGreaterThan(0.9);
    expect(peak(left)).toBeLessThan(0.99);
  });
});
