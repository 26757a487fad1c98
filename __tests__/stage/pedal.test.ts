import { openPedal } from '../../tasks/pedal';
import { StandInPorts } from '../support/standInPorts';
import { midiGear, pass } from './gear';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.useFakeTimers();

const cc = (number, value, channel = 0) => [0xb0 + channel, number, value];
const note = (number, velocity, channel = 0) => [0x90 + channel, number, velocity];
const program = (number, channel = 0) => [0xc0 + channel, number];

const MAP = [
  { controlType: 'cc', number: 64, action: 'next' },
  { controlType: 'note', number: 36, action: 'prev' },
  { controlType: 'pc', number: 5, action: 'play_stop' },
];

async function pedalWith(pedalMap, ports?) {
  const gear = midiGear({ pedalMap }, ports);
  const pedal = openPedal(gear.access, gear.settings);
  const actions = [];
  pedal.onAction(action => actions.push(action));
  await pass();
  return { ...gear, pedal, actions };
}

test.each([
  ['a controller down and up', [cc(64, 127), cc(64, 0)], ['next']],
  ['a note on, then at velocity 0', [note(36, 90), note(36, 0)], ['prev']],
  ['a soft note, then its note-off', [note(36, 1), [0x80, 36, 64]], ['prev']],
  ['a program change', [program(5)], ['play_stop']],
  ['two quick stamps', [cc(64, 127), cc(64, 0), cc(64, 127), cc(64, 0)], ['next', 'next']],
  ['a half-damper sweep', [20, 63, 64, 90, 127, 90, 64, 20].map(v => cc(64, v)), ['next']],
  ['a sweep that stops short', [20, 63, 20].map(v => cc(64, v)), []],
  ['a controller on two layers', [cc(64, 127, 0), cc(64, 127, 1)], ['next']],
  ['a note on two layers', [note(36, 90, 0), note(36, 70, 1)], ['prev']],
  ['a program change on two layers', [program(5, 0), program(5, 1)], ['play_stop']],
  ['the note with the number of the mapped controller', [note(64, 100)], []],
  ['unmapped controls', [cc(36, 127), cc(5, 127), program(64)], []],
  ['bends, pressure and clock', [[0xe0, 64, 127], [0xa0, 36, 127], [0xd0, 5], [0xf8]], []],
])('%s', async (_, messages, expected) => {
  const { ports, actions } = await pedalWith(MAP);
  ports.receive(...messages);
  expect(actions).toEqual(expected);
});

test.each([
  ['a program change', program(5)],
  ['a switch that sends no release', cc(64, 127)],
  ['a pad that sends no note-off', note(36, 100)],
])('%s works each time that it is pressed', async (_, message) => {
  const { ports, actions } = await pedalWith(MAP);
  ports.receive(message);
  await pass(500);
  ports.receive(message);
  expect(actions).toHaveLength(2);
});

test('a foot resting on a continuous pedal is one stamp', async () => {
  const { ports, actions } = await pedalWith(MAP);
  for (const value of [127, 126, 127, 100, 100, 127]) {
    ports.receive(cc(64, value));
    await pass(500);
  }
  expect(actions).toEqual(['next']);
});

describe('Learn', () => {
  test('the stamp that teaches does nothing else, and the next one acts', async () => {
    const { ports, pedal, actions } = await pedalWith(MAP);
    await pedal.learn('play_stop');
    ports.receive(cc(64, 70), cc(64, 127), cc(64, 127, 1), cc(64, 0));
    expect(actions).toEqual([]);
    expect(pedal.learning.get()).toBeNull();
    ports.receive(cc(64, 127));
    expect(actions).toEqual(['play_stop']);
  });

  test('a control has one action, and an action one control', async () => {
    const { ports, pedal, settings } = await pedalWith(MAP);
    await pedal.learn('play_stop');
    ports.receive(cc(64, 127));
    expect(settings.get().pedalMap).toEqual([MAP[1], { ...MAP[0], action: 'play_stop' }]);
  });

  test('passes over releases, and the bank select ahead of a program change', async () => {
    const { ports, pedal, settings } = await pedalWith([]);
    await pedal.learn('next');
    ports.receive(note(60, 0), cc(64, 0), cc(0, 121), cc(32, 100), program(0));
    expect(settings.get().pedalMap).toEqual([{ controlType: 'pc', number: 0, action: 'next' }]);
  });

  test('cancelling keeps the old control, and clearing frees it', async () => {
    const { ports, pedal, actions } = await pedalWith(MAP);
    await pedal.learn('prev');
    pedal.stopLearning();
    pedal.forget('next');
    ports.receive(cc(64, 127), note(36, 100));
    expect(actions).toEqual(['prev']);
  });
});

describe('where MIDI takes a permission', () => {
  const asking = (refusal = null) =>
    Object.assign(new StandInPorts(), { needsPermission: true, refusal });

  test('it is asked for at launch only if a pedal is set up', async () => {
    expect((await pedalWith([], asking())).ports.requests).toBe(0);
    expect((await pedalWith(MAP, asking())).ports.requests).toBe(1);
  });

  test('a refusal is shown, and Learn asks again', async () => {
    const { ports, pedal, shown, access } = await pedalWith(MAP, asking('No access.'));
    expect(shown).toEqual(['No access.']);
    await pedal.learn('next');
    expect(pedal.learning.get()).toBeNull();
    ports.refusal = null;
    await pedal.learn('next');
    expect(pedal.learning.get()).toBe('next');
    expect(access.refusal.get()).toBeNull();
  });
});
