import { StyleSheet, View } from 'react-native';
import { barMap } from '../../engine/midi/bars';
import { chordOf } from '../../engine/music/chords';
import type { Playhead } from '../sheet/playhead';
import { LabelContext, SheetLine } from '../sheet/SheetLine';
import { useSheetLook } from '../sheet/sheetLook';
import { useSheetLayout, type SheetSong } from '../sheet/useSheetLayout';
import { useSize } from '../sheet/useSize';

const SONG: SheetSong = {
  lines: [
    {
      startTick: 0,
      endTick: 3,
      syllables: ['Sing ', 'a', 'long'].map((text, tick) => ({ text, tick })),
      chords: [
        { ...chordOf(9, 'm'), tick: 0 },
        { ...chordOf(7, '7'), tick: 2 },
      ],
      instrumental: false,
    },
  ],
  bars: barMap([], 1),
  originalKey: 'C',
};

const ON_FIRST_WORD: Playhead = { tick: () => 0, subscribe: () => () => {} };

/** A line of the sheet as the settings make it. */
export function SheetPreview() {
  const { size, ref, onLayout } = useSize();
  return (
    <View testID="sheet-preview" ref={ref} onLayout={onLayout} style={styles.preview}>
      {size && <PreviewLine width={size.width} />}
    </View>
  );
}

function PreviewLine({ width }: { width: number }) {
  const look = useSheetLook();
  const { lines, labels } = useSheetLayout(SONG, width, look.metrics);
  const line = lines[0]!;
  return (
    <View style={{ height: line.height, backgroundColor: look.colors.highlight }}>
      <LabelContext value={labels.inKey(0)}>
        <SheetLine line={line} standing="current" playhead={ON_FIRST_WORD} look={look} />
      </LabelContext>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { margin: 4, overflow: 'hidden' } });
