import { readMidi } from '../../engine/midi/readMidi';
import { openBank } from '../../engine/synth/bank/openBank';
import { smoothClock } from '../../engine/synth/smoothClock';
import { MAX_VOICES } from '../../engine/synth/voicePool';
import { during, hertzOf, strengthAt } from '../support/audioAnalysis';
import { BAR, BEAT, midiFile } from '../support/midiBuilder';
import { controlsFor, onStrictSynth } from '../support/playbackRig';
import { renderSong } from '../support/renderSong';
import { rangesOf, soundFont } from '../support/soundFontBuilder';
import { dryFile } from './dryFile';

const sines = () => openBank(rangesOf(soundFont()));

/** 160 notes a second over ten channels, each bent and swelled on every fourth tick. */
function busySong(bars: number) {
  const file = midiFile();
  for (let channel = 1; channel <= 10; channel++) {
    for (let tick = 0; tick < bars * BAR; tick += 60)
      file.note(tick, 50 + ((tick / 60) % 30), { channel, length: 50 });
    for (let tick = 0; tick < bars * BAR; tick += 4)
      file.pitchBend(tick, channel, tick % 999).controller(tick, channel, 11, 60 + (tick % 61));
  }
  return file.bytes();
}

test('no note is late or lost through a stall of 500 ms', async () => {
  const { sequencer, run, audio } = await onStrictSynth(busySong(2), await sines());
  sequencer.play();
  run(1.5);
  audio.engine.render(0.5);
  run(3);
  expect(audio.voices).toHaveLength(640);
  expect(audio.voices.filter(({ madeAt, startAt }) => startAt < madeAt + 0.02)).toHaveLength(0);
});

test('a flood of notes stays within the limits, and Stop still gets through', async () => {
  const file = midiFile();
  for (let i = 0; i < 20_000; i++)
    file.note(i / 10, i % 128, { channel: 1 + (i % 9), length: BAR });
  const { sequencer, run, audio } = await onStrictSynth(file.bytes(), await sines());
  sequencer.play();
  run(1);
  expect(audio.sounding.length).toBeGreaterThanOrEqual(MAX_VOICES);
  expect(audio.sounding.length).toBeLessThan(2 * MAX_VOICES);
  sequencer.stop();
  run(0.05);
  expect(audio.sounding).toHaveLength(0);
});

test('past the limit, the quietest voice gives way', async () => {
  const file = dryFile()
    .note(0, 96, { length: BAR, velocity: 20 })
    .note(BEAT, 100, { velocity: 30 });
  for (let i = 1; i < MAX_VOICES; i++) file.note(0, 10 + i, { length: BAR, velocity: 30 });
  const { mono } = await renderSong(file.bytes(), { seconds: 0.8 });
  const heard = (at: number) =>
    [73, 96, 100].filter(key => strengthAt(during(mono, at, at + 0.2), hertzOf(key)) > 0.0005);
  expect([heard(0.2), heard(0.6)]).toEqual([
    [73, 96],
    [73, 100],
  ]);
});

test('KEY and the mixer can be worked at length while the output rests', async () => {
  const { sequencer, run, audio, change } = await onStrictSynth(busySong(1), await sines());
  sequencer.play();
  run(0.5);
  sequencer.stop();
  audio.rest();
  run(11);
  expect(audio.engine.isRunning).toBe(false);
  for (let step = 0; step < 600; step++) {
    change({
      keyOffset: step % 24,
      mixer: [{ channel: 1, mute: false, solo: false, pan: step % 60 }],
    });
    run(0.025);
  }
  await audio.start();
  sequencer.play();
  run(0.3);
  expect(audio.sounding.length).toBeGreaterThan(0);
});

test('the graph does not grow over 200 song changes', async () => {
  const song = (key: number) =>
    midiFile().note(0, key, { length: BAR }).note(BEAT, 38, { channel: 10 }).bytes();
  const { audio, synth } = await onStrictSynth(song(60), await sines());
  const sizes = new Set<number>();
  for (let i = 0; i < 200; i++) {
    const { sequencer, midi } = controlsFor(readMidi(song(i % 128)), synth);
    await synth.prepare(midi, 0);
    sequencer.play();
    audio.advance(0.2);
    sequencer.stop();
    audio.advance(0.8);
    sizes.add(audio.engine.connected.size);
  }
  expect(audio.voices).toHaveLength(400);
  expect(sizes.size).toBe(1);
});

test('the playhead moves evenly on a clock that moves in blocks, and stops when that does', () => {
  let time = 0;
  const read = smoothClock(
    () => Math.min(3, Math.floor(time / 0.04) * 0.04),
    () => time + 1000,
  );
  const frames = Array.from({ length: 300 }, (_, frame) => {
    time = frame / 60;
    return read();
  });
  const steps = frames.slice(61, 170).map((value, i) => (value - frames[60 + i]) * 60);
  expect(Math.min(...steps)).toBeGreaterThan(0.9);
  expect(Math.max(...steps)).toBeLessThan(1.1);
  expect(frames.at(-1)).toBeLessThanOrEqual(3.1);
});
