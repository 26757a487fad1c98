import { useServices } from './services';
import { useObserved } from './useObserved';

export function useUnlock() {
  const { unlock } = useServices();
  return {
    ...unlock,
    unlocked: useObserved(unlock.unlocked),
    waitingFor: useObserved(unlock.waitingFor),
    outcome: useObserved(unlock.outcome),
  };
}
