import AsyncStorage from '@react-native-async-storage/async-storage';
import { openUnlock } from '../../tasks/unlock';
import { StandInStore } from '../support/standInStore';
import { heardNotices, pass } from './gear';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.useFakeTimers();

let store: StandInStore;

beforeEach(() => {
  store = new StandInStore();
  return AsyncStorage.clear();
});

async function launch() {
  const { notices, shown } = heardNotices();
  const unlock = await openUnlock(store, notices);
  await pass();
  return { ...unlock, shown };
}

const buy = async () => (await launch()).purchase();

test('a purchase shows progress, takes one tap at a time, and unlocks', async () => {
  const { unlocked, waitingFor, purchase, restore, outcome } = await launch();
  const release = store.hold();
  const buying = purchase();
  await restore();
  expect([waitingFor.get(), unlocked.get()]).toEqual(['purchase', false]);
  release();
  await buying;
  expect([waitingFor.get(), unlocked.get(), outcome.get().tone]).toEqual([null, true, 'active']);
});

test.each([
  ['cancelled', /Cancelled/],
  ['pending', /pending/],
  ['unreachable', /could not be reached/],
])('a purchase that is %s stays locked and says so', async (answer, message) => {
  const { unlocked, outcome, purchase } = await launch();
  store.answer = answer;
  await purchase();
  expect(outcome.get().text).toMatch(message);
  expect(unlocked.get()).toBe(false);
  expect((await launch()).unlocked.get()).toBe(false);
});

test('a pending purchase is remembered by the store, and unlocks when it completes', async () => {
  store.answer = 'pending';
  const { unlocked, outcome, shown } = await launch();
  expect(outcome.get().text).toMatch(/pending/);
  store.announce(true);
  await pass();
  expect([unlocked.get(), outcome.get()]).toEqual([true, null]);
  expect(shown).toEqual(['Full playback is unlocked.']);
});

test('Restore says when there is nothing to restore, and finds a purchase', async () => {
  const { unlocked, outcome, restore } = await launch();
  await restore();
  expect([unlocked.get(), outcome.get().text]).toEqual([false, expect.stringMatching(/^No purch/)]);
  store.owned = true;
  await restore();
  expect(unlocked.get()).toBe(true);
});

test('a buyer is unlocked at launch while the store has not answered', async () => {
  await buy();
  store.hold();
  const { unlocked, shown } = await launch();
  expect(unlocked.get()).toBe(true);
  expect(shown).toEqual([]);
});

test('a buyer stays unlocked offline, launch after launch', async () => {
  await buy();
  store.answer = 'unreachable';
  await (await launch()).restore();
  expect((await launch()).unlocked.get()).toBe(true);
});

test('a refund locks at the next launch, never while the app runs', async () => {
  await buy();
  const { unlocked } = await launch();
  store.announce(false);
  await pass();
  expect(unlocked.get()).toBe(true);
  expect((await launch()).unlocked.get()).toBe(false);
});

test('a slow answer from before a purchase does not undo it', async () => {
  const release = store.hold();
  await buy();
  release();
  await pass();
  store.answer = 'unreachable';
  expect((await launch()).unlocked.get()).toBe(true);
});

test('the entitlement as the first release stored it still opens', async () => {
  const value = { unlocked: true, verifiedAt: '2027-01-06T10:00:00.000Z' };
  await AsyncStorage.setItem('entitlement', JSON.stringify({ version: 1, value }));
  store.answer = 'unreachable';
  expect((await launch()).unlocked.get()).toBe(true);
});
