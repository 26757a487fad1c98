import { useEffect, useState } from 'react';
import { useServices } from './services';
import { useObserved } from './useObserved';

const POSITION_POLL_MS = 200;

export const useIsPlaying = () => useObserved(useServices().player.isPlaying);

export const useSheetClock = () => useObserved(useServices().player.showing)?.clock;

export function useTrialPrompt() {
  const { trialEnded } = useServices().player;
  return { isDue: useObserved(trialEnded), dismiss: () => trialEnded.set(false) };
}

/** The position in whole seconds at `rate`, read from the clock, and the way to move it. */
export function usePosition(rate: number) {
  const { player } = useServices();
  const clock = useSheetClock();
  const isPlaying = useIsPlaying();
  const [seconds, setSeconds] = useState(() => Math.floor(player.positionMs() / 1000 / rate));

  useEffect(() => {
    const read = () => setSeconds(Math.floor(player.positionMs() / 1000 / rate));
    read();
    const timer = isPlaying ? setInterval(read, POSITION_POLL_MS) : undefined;
    const unsubscribe = clock?.subscribe(read);
    return () => {
      clearInterval(timer);
      unsubscribe?.();
    };
  }, [player, clock, isPlaying, rate]);

  return { seconds, seek: (to: number) => player.seek(to * 1000 * rate) };
}
