import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useServices } from '../services';
import { useObserved } from '../useObserved';
import { Gig } from './gig';
import { hasUnsavedEdits, listedEntry, neighbourOf, settingsOf } from './gigReducer';

export type { PlayerView } from './gig';

const GigContext = createContext<Gig | null>(null);

export function GigProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const gig = useMemo(() => new Gig(services), [services]);
  useEffect(() => services.pedal.onAction(gig.onPedal), [services, gig]);
  useEffect(() => services.library.revision.subscribe(gig.refresh), [services, gig]);
  return <GigContext value={gig}>{children}</GigContext>;
}

export function useGig(): Gig {
  const gig = useContext(GigContext);
  if (!gig) throw new Error('useGig needs a GigProvider above it.');
  return gig;
}

export const usePlayerView = () => useObserved(useGig().view);

/** The loaded song as the Player shows it; null while there is none. */
export function useCurrentSong() {
  const state = useObserved(useGig().state);
  const { loaded } = state;
  return (
    loaded && {
      ...loaded,
      settings: settingsOf(state, loaded),
      canSave: listedEntry(state) !== null,
      isUnsaved: hasUnsavedEdits(state),
      previous: neighbourOf(state, -1),
      next: neighbourOf(state, 1),
    }
  );
}

export type CurrentSong = NonNullable<ReturnType<typeof useCurrentSong>>;
