import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMidi } from '../../engine/midi/readMidi';
import { parseSong } from '../../engine/sheet/parseSong';
import { CHORD_WRITERS, WORD_WRITERS, writeSong } from '../support/dialectWriters';
import { BAR, BEAT } from '../support/midiBuilder';
import { readSong } from '../support/readSong';

const SEED = 20_240_611;
const WORDS = ['riv er', 'stone', 'can dle', 'home', 'to mor row', 'light', 'har bour', 'slow'];
const CHORDS = ['C', 'Dm7', 'Em', 'F', 'G7', 'Am', 'Bb', 'F#m', 'D/F#'];

const phrase = fc.record({
  words: fc.array(fc.constantFrom(...WORDS), { minLength: 2, maxLength: 4 }),
  pickup: fc.constantFrom(0, 1, 2),
  barsAfter: fc.constantFrom(0, 0, 0, 3),
});
const change = fc.record({
  step: fc.integer({ min: 1, max: CHORDS.length - 1 }),
  beats: fc.constantFrom(2, 4, 4, 8),
});

const songs = fc
  .tuple(
    fc.array(phrase, { minLength: 4, maxLength: 9 }),
    fc.array(change, { minLength: 16, maxLength: 30 }),
  )
  .map(([phrases, changes]) => {
    let bar = 4;
    const lines = phrases.map(({ words, pickup, barsAfter }) => {
      const texts = words.flatMap(word => word.replace(/ /g, '|').concat(' ').split('|'));
      texts.push(texts.pop().trim());
      const start = bar * BAR + (pickup * BEAT) / 2;
      bar += 2 + barsAfter;
      return texts.map((text, i) => ({ tick: start + (i * BEAT) / 2, text }));
    });
    let [tick, index] = [BAR, 0];
    const chords = [{ step: 1, beats: 4 }, ...changes].map(({ step, beats }) => {
      const chord = { tick, name: CHORDS[(index += step) % CHORDS.length] };
      tick += beats * BEAT;
      return chord;
    });
    return { lines, chords };
  });

test('a song gives the same sheet in every dialect', () => {
  fc.assert(
    fc.property(songs, song => {
      const plain = readSong(writeSong(song, 'gmKaraoke', 'xf'));
      expect(plain.words).toEqual(song.lines.map(line => line.map(({ text }) => text).join('')));
      expect(plain.chordTicks).toEqual(song.chords.map(({ tick }) => tick));
      for (const words of Object.keys(WORD_WRITERS)) {
        expect([words, readSong(writeSong(song, words, 'xf')).lines]).toEqual([words, plain.lines]);
      }
      for (const chords of Object.keys(CHORD_WRITERS)) {
        expect([chords, readSong(writeSong(song, 'kar', chords)).lines]).toEqual([
          chords,
          plain.lines,
        ]);
      }
    }),
    { seed: SEED, numRuns: 20 },
  );
});

describe.each(['mlive', 'solton'])('%s chords that are stored early', dialect => {
  const returnedShare = jitter => {
    const leads = fc.integer({ min: 0.5 * BEAT, max: 1.6 * BEAT });
    const jitters = fc.array(fc.integer({ min: -jitter, max: jitter }), {
      minLength: 31,
      maxLength: 31,
    });
    const outcomes = fc
      .sample(fc.tuple(songs, leads, fc.noBias(jitters)), { seed: SEED, numRuns: 40 })
      .flatMap(([song, lead, strays]) => {
        const { chordTicks } = readSong(writeSong(song, dialect, dialect, i => lead + strays[i]));
        return song.chords.map(({ tick }, i) => chordTicks[i] === tick);
      });
    return outcomes.filter(Boolean).length / outcomes.length;
  };

  test('all come back to their ticks from a little jitter', () => {
    expect(returnedShare(BEAT / 16)).toBe(1);
  });

  test('nearly all come back when tapped in by hand', () => {
    expect(returnedShare(0.4 * BEAT)).toBeGreaterThanOrEqual(0.98);
  });
});

describe.each(['lanterns.mid', 'via-del-porto.mid'])('%s, damaged', name => {
  const sample = new Uint8Array(readFileSync(join(__dirname, '../../assets/samples', name)));
  const offset = fc.noBias(fc.nat(sample.length - 1));

  function expectRefusalOrSoundSheet(bytes) {
    let midi;
    try {
      midi = readMidi(bytes);
    } catch (error) {
      return expect(error.message).toMatch(/^(The file|This is not)/);
    }
    const { facts, lines } = parseSong(midi, name);
    expect(facts.warning).toBe(midi.warning);
    expect(Number.isFinite(facts.durationMs) && facts.bpm > 0).toBe(true);
    expect(midi.tracks.length).toBe(midi.annotations.length);
    expect(lines.length).toBeLessThan(500);
    const ticks = lines.flatMap(line => [
      line.startTick,
      ...line.syllables.map(s => s.tick),
      line.endTick,
    ]);
    expect(ticks).toEqual([...ticks].sort((a, b) => a - b));
  }

  test('by a cut anywhere', () => {
    const cuts = fc.oneof(offset, fc.nat(200));
    fc.assert(
      fc.property(cuts, at => expectRefusalOrSoundSheet(sample.subarray(0, at))),
      { seed: SEED, numRuns: 150 },
    );
  });

  test('by changed bytes', () => {
    const edit = fc.tuple(fc.oneof(offset, fc.nat(3000), fc.nat(100)), fc.nat(255));
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 6 }), edits => {
        const bytes = sample.slice();
        for (const [at, value] of edits) bytes[at] = value;
        expectRefusalOrSoundSheet(bytes);
      }),
      { seed: SEED, numRuns: 250 },
    );
  });
});
