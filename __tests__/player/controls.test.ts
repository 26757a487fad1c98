import { asWritten } from '../../engine/playback/performance';
import { controlsReducer } from '../../state/gig/controlsReducer';

function after(controls, songBpm = 120) {
  const start = { ...asWritten(songBpm), note: '' };
  return controls.reduce(
    (settings, control) => ({ ...settings, ...controlsReducer(settings, control, songBpm) }),
    start,
  );
}
const typed = text => ({ type: 'typeBpm', text });
const faster = { type: 'stepBpm', by: 1 };
const slower = { type: 'stepBpm', by: -1 };

test.each([1, -1])('KEY stops at 24 semitones (%i)', by => {
  expect(after(Array(30).fill({ type: 'stepKey', by })).keyOffset).toBe(24 * by);
});

test.each([
  ['96,5', 96.5],
  [' 96 ', 96],
  ['96.', 96],
  ['500', 300],
  ['3', 20],
  ...['', 'fast', '9 6', '-90', '1e2', '0x40', '9,6,5'].map(text => [text, 120]),
])('a typed %j gives %d BPM', (text, bpm) => {
  expect(after([typed(text)]).bpm).toBe(bpm);
});

test('a step goes to the next whole tempo, within the limits', () => {
  expect(after([typed('96.5'), faster]).bpm).toBe(97);
  expect(after([typed('96.5'), slower]).bpm).toBe(96);
  expect(after([typed('300'), faster]).bpm).toBe(300);
  expect(after([typed('20'), slower]).bpm).toBe(20);
});

test('stepping away and back gives the exact written tempo', () => {
  expect(after([faster], 119.99).bpm).toBe(121);
  expect(after([faster, slower], 119.99).bpm).toBe(119.99);
});

test('a song written past the limit moves only towards it', () => {
  expect(after([faster], 400).bpm).toBe(400);
  expect(after([slower], 400).bpm).toBe(300);
});

test('the mix holds only what was touched', () => {
  const mute = { type: 'toggle', channel: 2, which: 'mute' };
  const pan = { type: 'setLevel', channel: 1, level: 'pan', value: 0 };
  expect(after([mute, pan]).mixer).toEqual([
    { channel: 1, mute: false, solo: false, pan: 0 },
    { channel: 2, mute: true, solo: false },
  ]);
  expect(after([mute, mute]).mixer).toEqual([]);
});
