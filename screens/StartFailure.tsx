import { Button } from '../controls/Button';
import { Outcome } from '../controls/Outcome';
import { Page } from '../controls/Page';

export function StartFailure({ cause, onRetry }: { cause: string; onRetry(): void }) {
  return (
    <Page title="The app could not start" pushed>
      <Outcome tone="danger" text={cause} />
      <Button text="Try again" onPress={onRetry} />
    </Page>
  );
}
