import { Outcome } from '../../controls/Outcome';
import { useCurrent } from '../../state/gig/GigContext';
import { useIsPlaying } from '../../state/player';

/** What was lost from a damaged file. Once the song plays, the room is the sheet's. */
export function DamageWarning() {
  const isPlaying = useIsPlaying();
  const text = useCurrent(current => current.song.warning);
  return text !== null && !isPlaying && <Outcome tone="warning" text={text} />;
}
