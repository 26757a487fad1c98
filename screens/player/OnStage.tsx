import { useKeepAwake } from '../../state/keepAwake';
import { useSheetClock, useTrialPrompt } from '../../state/player';
import { UnlockPrompt } from '../unlock/UnlockPrompt';

/** What a loaded song needs on every tab: a screen that stays on, and the trial's prompt. */
export function OnStage() {
  return useSheetClock() && <WithSong />;
}

function WithSong() {
  useKeepAwake();
  const { isDue, dismiss } = useTrialPrompt();
  return isDue && <UnlockPrompt onClose={dismiss} />;
}
