import { Outcome } from '../../controls/Outcome';
import { useIsPlaying } from '../../state/player';

/** What was lost from a damaged file. Once the song plays, the room is the sheet's. */
export function DamageWarning({ text }: { text: string | null }) {
  const isPlaying = useIsPlaying();
  return text !== null && !isPlaying && <Outcome tone="warning" text={text} />;
}
