import { useServices } from './services';
import { useObserved } from './useObserved';

export function useAudience() {
  const { audience } = useServices();
  return {
    ...audience,
    available: useObserved(audience.available),
    enabled: useObserved(audience.enabled),
  };
}
