import { Caption } from '../../controls/Caption';
import { Section } from '../../controls/Section';
import { useUnlock } from '../../state/unlock';
import { UnlockButtons } from '../unlock/UnlockButtons';

export function PurchaseSettings() {
  const { unlocked } = useUnlock();
  return (
    <Section label="Purchase">
      <Caption style={{ margin: 4 }}>
        {unlocked
          ? 'Full version: every song plays to its end.'
          : 'Trial: your songs play up to 60% of their length. One purchase unlocks them all.'}
      </Caption>
      <UnlockButtons />
    </Section>
  );
}
