import { useEffect } from 'react';
import { Caption } from '../../controls/Caption';
import { Dialog } from '../../controls/Dialog';
import { useUnlock } from '../../state/unlock';
import { UnlockButtons } from './UnlockButtons';

/** Shown where the trial stops a song. It closes by itself once the app is unlocked. */
export function UnlockPrompt({ onClose }: { onClose(): void }) {
  const { unlocked } = useUnlock();
  useEffect(() => {
    if (unlocked) onClose();
  }, [unlocked, onClose]);

  return (
    <Dialog title="Unlock full playback" cancelText="Not now" onCancel={onClose}>
      <Caption style={{ margin: 4 }}>
        The trial plays the first 60% of each song. One purchase unlocks every song, for good.
      </Caption>
      <UnlockButtons />
    </Dialog>
  );
}
