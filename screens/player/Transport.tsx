import { Button } from '../../controls/Button';
import { useGig, type CurrentSong } from '../../state/gig/GigContext';
import { useIsPlaying } from '../../state/player';
import { barButton } from './barButton';

export function Transport({ current, grow }: { current: CurrentSong; grow: number }) {
  const gig = useGig();
  const isPlaying = useIsPlaying();
  return (
    <>
      <Button
        icon="skip-previous"
        label="Previous"
        // While stopped, it also goes to the top of the song.
        disabled={isPlaying && !current.previous}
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
        disabled={!current.next}
        grow={grow}
        style={barButton}
        onPress={gig.next}
      />
    </>
  );
}
