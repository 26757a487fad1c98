import { parseKey } from '../../engine/music/keys';
import { keyboardFor } from '../../engine/sheet/melody/keyboard';
import { ledgerSteps, onStaff, signatureOf } from '../../engine/sheet/melody/staff';

const bars = { barAt: tick => Math.floor(tick / 1920), startOf: bar => bar * 1920 };
const tune = (...pitches) =>
  pitches.map((pitch, beat) => ({ pitch, tick: 480 * beat, endTick: 480 * beat + 400 }));
const written = (key, ...pitches) => onStaff(tune(...pitches), parseKey(key), bars);

test('notes sit on the treble staff, whatever their octave', () => {
  const steps = [0, 2, 4, 6, 8];
  expect(written('C', 64, 67, 71, 74, 77).map(note => note.step)).toEqual(steps);
  expect(written('C', 40, 43, 47, 50, 53).map(note => note.step)).toEqual(steps);
});

test('a sign is printed against the signature, and holds to the end of its bar', () => {
  const signs = written('D', 66, 65, 65, 66, 65).map(note => note.sign);
  expect(signs).toEqual([null, 0, null, 1, 0]);
  expect(written('F', 70, 71, 68).map(note => note.sign)).toEqual([null, 0, -1]);
});

test('signatures and ledger lines stand where a reader expects them', () => {
  expect(signatureOf(parseKey('D'))).toEqual({ sign: 1, steps: [8, 5] });
  expect(signatureOf(parseKey('Cm'))).toEqual({ sign: -1, steps: [4, 7, 3] });
  expect([-5, -2, -1, 9, 10].map(ledgerSteps)).toEqual([[-2, -4], [-2], [], [], [10]]);
});

test('the keyboard holds every note and fills the width, in any key', () => {
  for (let lowest = 0; lowest < 100; lowest++) {
    const keys = keyboardFor(tune(lowest, lowest + (lowest % 28)));
    const [first, last] = [keys[0], keys.at(-1)];
    expect(first.pitch).toBeLessThan(lowest);
    expect(last.pitch).toBeGreaterThan(lowest + (lowest % 28));
    expect([first.black, last.black, first.left]).toEqual([false, false, 0]);
    expect(last.left + last.width).toBeCloseTo(1);
  }
});
