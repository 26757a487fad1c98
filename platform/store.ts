import { Store as NativeStore, UNLOCK_PRODUCT } from '../modules/store';
import type { Ownership, PurchaseOutcome } from '../modules/store';

export type StoreAnswer = Ownership | PurchaseOutcome;

/** The one-time unlock. No call rejects. */
export interface Store {
  /** Said on the Unlock button where the store is not a real one. */
  caveat?: string;
  purchaseUnlock(): Promise<PurchaseOutcome>;
  restore(): Promise<Ownership | 'cancelled'>;
  /** Never prompts. */
  isUnlocked(): Promise<Ownership>;
  /** A pending purchase or a refund may have gone through. */
  onChange(listener: () => void): void;
}

export const store: Store = {
  purchaseUnlock: () => NativeStore.purchaseUnlock(UNLOCK_PRODUCT),
  restore: () => NativeStore.restore(UNLOCK_PRODUCT),
  isUnlocked: () => NativeStore.isUnlocked(UNLOCK_PRODUCT),
  onChange: listener => NativeStore.addListener('onPurchasesChanged', listener),
};
