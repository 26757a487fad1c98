import { listen } from '../../scripts/browser/speaker';
import { loudness, peak, pitchOf } from './audioAnalysis';
import { expect } from './browserTest';
import { BAR, BEAT, midiFile } from './midiBuilder';

const OCARINA = 79;
const CLAVES = 75;

/** An XF song in C of 100 s: a held A4 on the melody channel for 30 s, then claves alone. */
export function toneThenDrum() {
  const file = midiFile().trackName('Tone').keySignature(0, 0).program(0, 4, OCARINA);
  file.controller(0, 4, 91, 0).note(0, 69, { channel: 4, length: 15 * BAR });
  for (let tick = 15 * BAR; tick < 50 * BAR; tick += BEAT / 4) {
    file.note(tick, CLAVES, { channel: 10, length: BEAT / 4 });
  }
  ['C', 'Am', 'F', 'G7/B'].forEach((name, beat) => file.xfChord(beat * BEAT, name));
  file.lyrics(0, ['Hold ', 'this ', 'one ', 'note\r']);
  return { name: 'Tone.mid', bytes: file.bytes() };
}

/** As a MIDI key with a fraction; NaN in silence. */
export async function heardPitch(app) {
  const wave = await listen(app.page);
  return loudness(wave) > 0.001 ? pitchOf(wave, 48, 110) : NaN;
}

export const expectPitch = (app, key) => expect.poll(() => heardPitch(app)).toBeCloseTo(key, 0);

export const expectSilence = app =>
  expect.poll(async () => peak(await listen(app.page))).toBeLessThan(0.0005);

export const expectSound = app =>
  expect.poll(async () => peak(await listen(app.page))).toBeGreaterThan(0.005);
