import { openMidiOutput } from '../../tasks/midiOutput';
import { Observable } from '../../tasks/observable';
import { StandInPorts } from '../support/standInPorts';
import { midiGear, pass } from './gear';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.useFakeTimers();

async function launch(outputPortId, plugged = ['Module', 'Piano']) {
  const ports = new StandInPorts();
  plugged.forEach(id => ports.plugIn(id));
  const gear = midiGear({ outputPortId }, ports);
  const isPlaying = new Observable(false);
  const output = openMidiOutput(gear.access, gear.settings, gear.notices, isPlaying);
  await pass();
  return { ...gear, isPlaying, output };
}

test('the saved port is taken at launch, with no message', async () => {
  const { output, ports, shown } = await launch('Piano');
  expect(output.current.get()).not.toBeNull();
  expect(ports.opened).toBe('Piano');
  expect(shown).toEqual([]);
});

test('a saved port that is missing is mentioned once, and taken when it is plugged in', async () => {
  const { output, ports, shown } = await launch('Module', []);
  ports.plugIn('Piano');
  await pass();
  expect(output.current.get()).toBeNull();
  expect(shown).toEqual([expect.stringContaining('not connected')]);
  ports.plugIn('Module');
  await pass();
  expect(ports.opened).toBe('Module');
});

test('a port that is pulled out falls back, and comes back only once the music stops', async () => {
  const { output, ports, shown, isPlaying, settings } = await launch('Module');
  isPlaying.set(true);
  ports.pullOut('Module');
  await pass();
  expect(output.current.get()).toBeNull();
  expect(shown).toEqual(['Module was disconnected. Playing on the internal synthesizer.']);
  expect(settings.get().outputPortId).toBe('Module');

  ports.plugIn('Module');
  await pass(1000);
  expect(output.current.get()).toBeNull();
  isPlaying.set(false);
  await pass();
  expect(output.current.get()).not.toBeNull();
  expect(shown[1]).toBe('Playing through Module again.');
});

test('choosing a replugged port takes it in mid-song', async () => {
  const { output, ports, isPlaying } = await launch('Module', []);
  isPlaying.set(true);
  ports.plugIn('Module');
  await pass();
  output.choose('Module');
  await pass();
  expect(ports.opened).toBe('Module');
});

test('other gear coming and going leaves the output alone', async () => {
  const { output, ports, shown } = await launch('Module');
  const before = output.current.get();
  ports.pullOut('Piano');
  ports.plugIn('Pedal');
  await pass(1000);
  expect(output.current.get()).toBe(before);
  expect(shown).toEqual([]);
});

test('a cable that is out only for a moment is noticed by the failed send', async () => {
  const { output, ports, shown, isPlaying } = await launch('Module');
  isPlaying.set(true);
  await pass();
  ports.pullOut('Module');
  ports.plugIn('Module');
  await pass();
  output.current.get()?.send(Uint8Array.of(0x90, 60, 100), 0);
  await pass();
  expect(output.current.get()).toBeNull();
  expect(shown).toEqual([expect.stringContaining('disconnected')]);
});

test('a replaced port stays open until its last note-offs have left', async () => {
  const { output, ports, shown } = await launch('Module');
  output.choose('Piano');
  await pass(200);
  expect(output.current.get()).toBeNull();
  expect(ports.opened).toBe('Module');
  await pass(1000);
  expect(ports.opened).toBe('Piano');
  expect(shown).toEqual([]);
});

test('of several quick choices the last one stands', async () => {
  const { output, ports } = await launch('Module');
  output.choose('Piano');
  await pass(100);
  output.choose(null);
  await pass(2000);
  expect(ports.opened).toBeNull();
  expect(output.current.get()).toBeNull();
});

test('a port that will not open says so', async () => {
  const { output, ports, shown } = await launch(null);
  ports.heldByAnotherApp = true;
  output.choose('Piano');
  await pass();
  expect(output.current.get()).toBeNull();
  expect(shown).toEqual([expect.stringContaining('Piano could not be opened')]);
});
