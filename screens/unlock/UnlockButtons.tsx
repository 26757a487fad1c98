import { Button, ButtonRow } from '../../controls/Button';
import { Outcome } from '../../controls/Outcome';
import { useUnlock } from '../../state/unlock';

/** Unlock and Restore, with the store's answer beneath them. */
export function UnlockButtons() {
  const { unlocked, waitingFor, outcome, storeCaveat, purchase, restore } = useUnlock();
  return (
    <>
      <ButtonRow>
        <Button
          text={storeCaveat ? `Unlock (${storeCaveat})` : 'Unlock'}
          grow={1}
          busy={waitingFor === 'purchase'}
          disabled={unlocked || waitingFor === 'restore'}
          onPress={purchase}
        />
        <Button
          text="Restore"
          style={{ minWidth: 104 }}
          busy={waitingFor === 'restore'}
          disabled={waitingFor === 'purchase'}
          onPress={restore}
        />
      </ButtonRow>
      {outcome && <Outcome {...outcome} />}
    </>
  );
}
