import { useServices } from './services';
import { useObserved } from './useObserved';

export { causeOf, type Notice } from '../tasks/notices';

export const useNotices = () => useServices().notices;

export const useCurrentNotice = () => useObserved(useNotices().current);
