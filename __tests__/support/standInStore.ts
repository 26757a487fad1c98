import type { Store } from '../../platform/store';

/** An app store for Jest. `answer` makes a purchase fail; `hold` makes the next call slow. */
export class StandInStore implements Store {
  owned = false;
  answer: 'cancelled' | 'pending' | 'unreachable' | null = null;
  private delay: Promise<void> | null = null;
  private listener = () => {};

  /** Returns the function that lets the held call answer. */
  hold() {
    let release!: () => void;
    this.delay = new Promise(resolve => (release = resolve));
    return release;
  }

  /** A purchase or a refund that the app did not start. */
  announce(owned: boolean) {
    this.owned = owned;
    this.answer = null;
    this.listener();
  }

  readonly purchaseUnlock = () => {
    this.owned ||= this.answer === null;
    return this.reply(this.answer ?? 'unlocked');
  };

  readonly isUnlocked = () => {
    if (this.answer === 'unreachable' || this.answer === 'pending') return this.reply(this.answer);
    return this.reply(this.owned ? 'unlocked' : 'notOwned');
  };

  readonly restore = this.isUnlocked;

  onChange(listener: () => void) {
    this.listener = listener;
  }

  private async reply<const Answer>(answer: Answer) {
    const delay = this.delay;
    this.delay = null;
    await delay;
    return answer;
  }
}
