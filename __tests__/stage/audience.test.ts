import { readMidi } from '../../engine/midi/readMidi';
import { parseSong } from '../../engine/sheet/parseSong';
import { openAudience } from '../../tasks/audience';
import { frameFinder } from '../../tasks/audienceFrame';
import { Observable } from '../../tasks/observable';
import { BAR, BEAT, midiFile } from '../support/midiBuilder';
import { heardNotices, pass } from './gear';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.useFakeTimers();

const song = midiFile()
  .note(0, 60, { length: 20 * BAR })
  .lyrics(4 * BAR, ['Lan', 'terns ', 'glow\r', 'Boats ', 'come ', 'home\r'])
  .lyrics(12 * BAR, ['Morn', 'ing ', 'light\r']);
for (let bar = 0; bar < 20; bar++) song.xfChord(bar * BAR, bar % 2 ? 'Am' : 'F');
const { lines } = parseSong(readMidi(song.bytes()), 'song.mid');

const words = ({ sung, unsung, next }) => [sung, unsung, next].map(text => text.trim());

test.each([
  ['the intro', 0, ['', 'Lanterns glow', 'Boats come home']],
  ['the first syllable', 4 * BAR, ['Lan', 'terns glow', 'Boats come home']],
  ['the line before a solo', 5 * BAR, ['Boats come', 'home', 'Morning light']],
  ['the solo', 9 * BAR, ['', 'Morning light', '']],
  ['the ending', 18 * BAR, ['', '', '']],
])('the words at %s', (_, tick, expected) => {
  expect(words(frameFinder(lines)(tick))).toEqual(expected);
});

function stage() {
  const frames = [];
  let connect;
  const display = {
    hint: '',
    watch: listener => (connect = listener),
    show: async frame => frames.push(words(frame)),
    hide: async () => frames.push('hidden'),
  };
  const startedAt = new Observable<number | null>(null);
  const clock = {
    tick: () => 4 * BAR - 1 + (startedAt.get() === null ? 0 : Date.now() - startedAt.get()),
    isRunning: () => startedAt.get() !== null,
    subscribe: startedAt.subscribe,
  };
  const showing = new Observable({ lines, clock });
  const { notices, shown } = heardNotices();
  const audience = openAudience(display, showing, notices);
  connect(true);
  return { audience, frames, connect, showing, shown, play: () => startedAt.set(Date.now()) };
}

afterEach(() => jest.clearAllTimers());

test('draws nothing until it is turned on, then once for each syllable', async () => {
  const { audience, frames, play } = stage();
  expect(frames).toEqual([]);
  audience.toggle();
  play();
  await pass(1.5 * BEAT);
  expect(frames.map(([sung]) => sung)).toEqual(['', 'Lan', 'Lanterns']);
});

test('turning it off hands the display back and stops the drawing', async () => {
  const { audience, frames, play } = stage();
  audience.toggle();
  play();
  audience.toggle();
  await pass(BAR);
  expect(frames.slice(1)).toEqual(['hidden']);
});

test('with no song, the display is dark and not a mirror of the phone', () => {
  const { audience, frames, showing } = stage();
  audience.toggle();
  showing.set(null);
  expect(frames.slice(1)).toEqual([['', '', '']]);
});

test('a pulled cable is reported, and the words go on for when it is back', async () => {
  const { audience, frames, connect, shown, play } = stage();
  audience.toggle();
  play();
  connect(false);
  expect([audience.available.get(), audience.enabled.get()]).toEqual([false, true]);
  expect(shown).toEqual(['The second screen was disconnected.']);
  await pass(1.5 * BEAT);
  expect(frames.at(-1)[0]).toBe('Lanterns');
});
