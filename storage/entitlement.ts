import { preference } from './preference';

/** What the store last said, kept so that a buyer never depends on reaching it. */
export interface Entitlement {
  unlocked: boolean;
  verifiedAt: string | null;
}

export const TRIAL: Entitlement = { unlocked: false, verifiedAt: null };

export const storedEntitlement = preference<Entitlement>('entitlement', 1);
