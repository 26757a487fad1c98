import type { Store, StoreAnswer } from '../platform/store';
import { storedEntitlement, TRIAL } from '../storage/entitlement';
import type { Notice, Notices } from './notices';
import { Observable, type Observed } from './observable';

type Request = 'purchase' | 'restore';

export interface Unlock {
  /** Once true, it stays true until the app is started again: nothing locks during a gig. */
  unlocked: Observed<boolean>;
  /** What the store is working on. */
  waitingFor: Observed<Request | null>;
  outcome: Observed<Notice | null>;
  storeCaveat?: string;
  purchase(): Promise<void>;
  restore(): Promise<void>;
}

const OUTCOMES: Record<StoreAnswer, Notice> = {
  unlocked: { tone: 'active', text: 'Full playback is unlocked.' },
  pending: {
    tone: 'warning',
    text: 'The purchase is pending. The app unlocks as soon as the store approves it.',
  },
  cancelled: { tone: 'danger', text: 'Cancelled. Nothing was charged.' },
  notOwned: {
    tone: 'danger',
    text: 'No purchase was found. Sign in to the store with the account that bought the unlock.',
  },
  unreachable: {
    tone: 'danger',
    text: 'The store could not be reached. Check your connection and try again.',
  },
};

/** Resolves with the last known entitlement, and asks the store behind the scenes. */
export async function openUnlock(store: Store, notices: Notices): Promise<Unlock> {
  const unlocked = new Observable(false);
  const waitingFor = new Observable<Request | null>(null);
  const outcome = new Observable<Notice | null>(null);
  let grants = 0;

  const remember = (owned: boolean) =>
    notices.attempt('The purchase could not be saved', () =>
      storedEntitlement.save({ unlocked: owned, verifiedAt: new Date().toISOString() }),
    );

  function grant() {
    grants++;
    if (!unlocked.get()) {
      outcome.set(null);
      notices.show('active', OUTCOMES.unlocked.text);
    }
    unlocked.set(true);
    return remember(true);
  }

  async function verify() {
    const grantsBefore = grants;
    const answer = await store.isUnlocked();
    // A purchase made while this answer was on its way is the later word.
    if (grants !== grantsBefore) return;
    if (answer === 'unlocked') {
      await grant();
    } else if (answer === 'notOwned') {
      if (outcome.get() === OUTCOMES.pending) outcome.set(null);
      if (unlocked.get()) await remember(false);
    } else if (answer === 'pending' && !unlocked.get()) {
      outcome.set(OUTCOMES.pending);
    }
  }

  async function ask(request: Request, call: () => Promise<StoreAnswer>) {
    if (waitingFor.get()) return;
    outcome.set(null);
    waitingFor.set(request);
    const answer = await call();
    if (answer === 'unlocked') await grant();
    outcome.set(OUTCOMES[answer]);
    waitingFor.set(null);
  }

  await notices.attempt('Your purchase could not be read', async () =>
    unlocked.set((await storedEntitlement.load(TRIAL)).unlocked),
  );
  store.onChange(verify);
  void verify();

  return {
    unlocked,
    waitingFor,
    outcome,
    storeCaveat: store.caveat,
    purchase: () => ask('purchase', store.purchaseUnlock),
    restore: () => ask('restore', store.restore),
  };
}
