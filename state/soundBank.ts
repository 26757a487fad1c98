import { useServices } from './services';
import { useSettings } from './settings';
import { useObserved } from './useObserved';

export function useSoundBank() {
  const { soundBank } = useServices();
  return {
    importedName: useSettings().soundfontName,
    busy: useObserved(soundBank.busy),
    outcome: useObserved(soundBank.outcome),
    importBank: soundBank.importBank,
    restoreBuiltIn: soundBank.restoreBuiltIn,
  };
}
