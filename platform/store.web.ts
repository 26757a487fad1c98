/// <reference lib="dom" />
import type { Store } from './store';

// A browser has no app store. This stand-in charges nothing, and keeps its record apart from the
// app's own data, as a real store does.
const RECORD_KEY = 'stand-in-store';
const USUAL_DELAY_MS = 600;

interface StoreRecord {
  owned?: boolean;
  /** Set by hand or by a test, to see a purchase fail or the store being slow. */
  answer?: 'cancelled' | 'pending' | 'unreachable';
  delayMs?: number;
}

const readRecord = (): StoreRecord => JSON.parse(localStorage.getItem(RECORD_KEY) ?? '{}');

async function askStore() {
  await new Promise(resolve => setTimeout(resolve, readRecord().delayMs ?? USUAL_DELAY_MS));
  return readRecord();
}

async function ownership() {
  const { owned, answer } = await askStore();
  if (answer === 'unreachable') return answer;
  return owned ? 'unlocked' : 'notOwned';
}

export const store: Store = {
  caveat: 'stand-in store',
  async purchaseUnlock() {
    const record = await askStore();
    if (record.answer) return record.answer;
    localStorage.setItem(RECORD_KEY, JSON.stringify({ ...record, owned: true }));
    return 'unlocked';
  },
  restore: ownership,
  isUnlocked: ownership,
  onChange: listener => addEventListener('storage', ({ key }) => key === RECORD_KEY && listener()),
};
