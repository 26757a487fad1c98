import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import { useCurrent, useGig, type PlayerView } from '../../state/gig/GigContext';
import { useSheetClock } from '../../state/player';
import { MelodyView } from '../melody/MelodyView';
import { ChordSheet } from '../sheet/ChordSheet';

interface Props {
  view: PlayerView;
  onOpenMixer(): void;
}

export function SongView({ view, onOpenMixer }: Props) {
  const gig = useGig();
  const clock = useSheetClock();
  const song = useCurrent(current => current.song);
  const midi = useCurrent(current => current.midi);
  const lines = useCurrent(current => current.lines);
  const keyOffset = useCurrent(current => current.settings.keyOffset);
  if (!clock) return null;
  const shared = { clock, originalKey: song.originalKey, keyOffset };

  if (view === 'sheet') {
    if (lines.length > 0) return <ChordSheet lines={lines} bars={midi.bars} {...shared} />;
    return (
      <EmptyState text="No lyrics or chords in this file">
        <Button text="Show Falling Keys" onPress={() => gig.view.set('keys')} />
      </EmptyState>
    );
  }
  if (midi.notes[song.melodyChannel - 1]?.length) {
    return <MelodyView kind={view} midi={midi} channel={song.melodyChannel} {...shared} />;
  }
  return (
    <EmptyState
      text={`Channel ${song.melodyChannel} has no notes. In the mixer, tap Melody on the channel that plays the tune.`}
    >
      <Button text="Open the mixer" onPress={onOpenMixer} />
    </EmptyState>
  );
}
