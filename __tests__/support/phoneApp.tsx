import { wipeDevice } from './libraryDevice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { phone, resetPhone } from './phoneModules';

export { phone };

// React Native loads its parts on first use, so with a cold cache the first test compiles them.
jest.setTimeout(240_000);

// The stand-ins take the place of the native modules, so the phones' own platform/ files run.
jest.mock('../../modules/network-share', () => ({
  NetworkShare: require('./phoneModules').phone.share,
}));
jest.mock('../../modules/audience-display', () => ({
  AudienceDisplay: require('./phoneModules').phone.display,
}));
jest.mock('../../modules/midi-ports', () => ({ MidiPorts: require('./phoneModules').phone.midi }));
jest.mock('../../modules/store', () => ({ Store: require('./phoneModules').phone.store }));
jest.mock('expo-secure-store', () => require('./phoneModules').secureStore);

jest.mock('../../platform/audio', () => ({
  openAudio: () => new (require('./strictAudio').StrictAudio)(),
}));
jest.mock('../../platform/banks', () => {
  const { rangesOf, soundFont } = require('./soundFontBuilder');
  return { banks: { openBuiltIn: async () => rangesOf(soundFont()), keepOnly: async () => {} } };
});

/** Starts a fresh install of the whole app as a phone runs it. Time is Jest's. */
export async function installApp() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  wipeDevice();
  resetPhone();
  await AsyncStorage.clear();
  await render(<App />);
  await eventually(() => screen.getByText('Lanterns'));
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Lets time pass until `check` stops throwing. SQLite loads in real time, so that passes too. */
export async function eventually<Result>(check: () => Result): Promise<Result> {
  for (let tries = 0; ; tries++) {
    try {
      return check();
    } catch (error) {
      if (tries === 400) throw error;
    }
    await act(() => new Promise(resolve => require('node:timers').setTimeout(resolve, 10)));
    await pass(50);
  }
}

/** `index` picks among several of one name; -1 is the last. */
export async function tap(label: string, index = 0) {
  await userEvent.press((await eventually(() => screen.getAllByLabelText(label))).at(index)!);
}

export const fillIn = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const seen = (text: string | RegExp) => eventually(() => screen.getByText(text));
