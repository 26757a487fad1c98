import { Button } from '../../controls/Button';
import { useCurrent, useGig } from '../../state/gig/GigContext';
import { useIsPlaying } from '../../state/player';
import { barButton } from './barButton';

export function Transport({ grow }: { grow: number }) {
  const gig = useGig();
  const isPlaying = useIsPlaying();
  const hasPrevious = useCurrent(current => current.previous !== null);
  const hasNext = useCurrent(current => current.next !== null);
  return (
    <>
      <Button
        icon="skip-previous"
        label="Previous"
        // While stopped, it also goes to the top of the song.
        disabled={isPlaying && !hasPrevious}
        grow={grow}
        style={barButton}
        onPress={gig.prev}
      />
      <Button
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop' : 'Play'}
        tone={isPlaying ? 'active' : 'accent'}
        grow={1.5 * grow}
        style={[barButton, grow === 0 && { width: 72 }]}
        onPress={gig.playOrStop}
      />
      <Button
        icon="skip-next"
        label="Next"
        disabled={!hasNext}
        grow={grow}
        style={barButton}
        onPress={gig.next}
      />
    </>
  );
}
