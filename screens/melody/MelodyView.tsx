import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MidiSong } from '../../engine/midi/types';
import { parseKey, transposeKey } from '../../engine/music/keys';
import { transposed } from '../../engine/playback/transpose';
import type { SheetClock } from '../../engine/sheet/types';
import { usePlayhead } from '../sheet/playhead';
import { useSize } from '../sheet/useSize';
import { FallingKeys } from './FallingKeys';
import { Staff } from './Staff';

interface Props {
  kind: 'keys' | 'staff';
  midi: MidiSong;
  /** 1 to 16. It must have notes. */
  channel: number;
  originalKey: string;
  keyOffset: number;
  clock: SheetClock;
}

export function MelodyView({ kind, midi, channel, originalKey, keyOffset, clock }: Props) {
  const { size, ref, onLayout } = useSize();
  const playhead = usePlayhead(clock);
  const notes = useMemo(() => {
    const patch = { drums: midi.drums[channel - 1]! };
    return midi.notes[channel - 1]!.map(note => ({
      ...note,
      pitch: transposed({ pitch: note.pitch, patch }, keyOffset),
    }));
  }, [midi, channel, keyOffset]);
  const songKey = useMemo(
    () => transposeKey(parseKey(originalKey), keyOffset),
    [originalKey, keyOffset],
  );
  const Drawing = kind === 'keys' ? FallingKeys : Staff;

  return (
    <View ref={ref} onLayout={onLayout} style={styles.fill}>
      {size && (
        <Drawing notes={notes} midi={midi} songKey={songKey} playhead={playhead} {...size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
