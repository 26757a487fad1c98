import { Caption } from '../../controls/Caption';
import { Stepper } from '../../controls/Stepper';
import { keyName, parseKey, transposeKey } from '../../engine/music/keys';
import { useCurrent, useGig } from '../../state/gig/GigContext';
import { useSettings } from '../../state/settings';
import { signed } from '../signed';
import { barButton } from './barButton';

export function KeyControl() {
  const gig = useGig();
  const { notation } = useSettings();
  const keyOffset = useCurrent(current => current.settings.keyOffset);
  const originalKey = useCurrent(current => current.song.originalKey);
  const key = transposeKey(parseKey(originalKey), keyOffset);
  return (
    <Stepper
      name="Key"
      heading={`KEY ${keyName(key, notation)}`}
      buttonStyle={barButton}
      onStep={by => gig.control({ type: 'stepKey', by })}
    >
      <Caption kind="button" testID="key-offset" aria-live="polite">
        {signed(keyOffset)}
      </Caption>
    </Stepper>
  );
}
