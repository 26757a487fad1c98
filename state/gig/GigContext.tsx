import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useServices } from '../services';
import { useObserved } from '../useObserved';
import { Gig } from './gig';
import {
  hasUnsavedEdits,
  listedEntry,
  neighbourOf,
  settingsOf,
  type GigState,
  type Loaded,
} from './gigReducer';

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

function currentSongOf(state: GigState, loaded: Loaded) {
  return {
    ...loaded,
    settings: settingsOf(state, loaded),
    canSave: listedEntry(state) !== null,
    isUnsaved: hasUnsavedEdits(state),
    previous: neighbourOf(state, -1),
    next: neighbourOf(state, 1),
  };
}

type CurrentSong = ReturnType<typeof currentSongOf>;

export function useHasSong() {
  const { state } = useGig();
  return useSyncExternalStore(state.subscribe, () => state.get().loaded !== null);
}

/** One thing about the loaded song, so that KEY draws no other control again. There must be a song. */
export function useCurrent<Value>(select: (current: CurrentSong) => Value): Value {
  const { state } = useGig();
  return useSyncExternalStore(state.subscribe, () =>
    select(currentSongOf(state.get(), state.get().loaded!)),
  );
}
