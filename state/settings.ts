import { useServices } from './services';
import { useObserved } from './useObserved';

export { SETTING_RANGES } from '../storage/settings';
export type { PedalAction, PedalBinding, Settings, SheetColors } from '../storage/settings';

export const useSettings = () => useObserved(useServices().settings);

export const useUpdateSettings = () => useServices().settings.update;
