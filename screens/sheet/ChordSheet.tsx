import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { followOffset, lineAtOffset, lineAtTick } from '../../engine/sheet/display/scroll';
import type { SheetLayout } from '../../engine/sheet/display/types';
import type { SheetClock } from '../../engine/sheet/types';
import { Highlight } from './Highlight';
import { useAtTick, usePlayhead } from './playhead';
import { LabelContext, SheetLine } from './SheetLine';
import { useSheetLook, type SheetLook } from './sheetLook';
import { useFollow } from './useFollow';
import { useSheetLayout, type SheetSong } from './useSheetLayout';
import { useSize, type Size } from './useSize';

interface Props extends SheetSong {
  keyOffset: number;
  clock: SheetClock;
}

/** Lyrics and chords in time with `clock`. It fills its parent. */
export const ChordSheet = memo(function ChordSheetView(props: Props) {
  const { size, ref, onLayout } = useSize();
  return (
    <View ref={ref} onLayout={onLayout} style={styles.fill}>
      {size && <SizedSheet {...props} {...size} />}
    </View>
  );
});

function SizedSheet({ clock, keyOffset, width, height, ...song }: Props & Size) {
  const look = useSheetLook();
  const layout = useSheetLayout(song, width, look.metrics);
  return (
    <LabelContext value={layout.labels.inKey(keyOffset)}>
      <ScrollingSheet layout={layout} look={look} height={height} clock={clock} />
    </LabelContext>
  );
}

interface ScrollingProps {
  layout: SheetLayout;
  look: SheetLook;
  height: number;
  clock: SheetClock;
}

const ScrollingSheet = memo(function ScrollingSheetView(props: ScrollingProps) {
  const { layout, look, height, clock } = props;
  const playhead = usePlayhead(clock);
  const current = useAtTick(playhead, tick => lineAtTick(layout, tick));
  const target = useAtTick(playhead, tick => followOffset(layout, tick, height, look.metrics));
  const { span, scrollProps } = useFollow({ layout, target, viewHeight: height, clock });

  const first = Math.max(0, lineAtOffset(layout, span.top) - 1);
  const last = lineAtOffset(layout, span.bottom) + 1;
  const currentLine = layout.lines[current];

  return (
    <Animated.ScrollView
      testID="chord-sheet"
      aria-label="Lyrics and chords"
      showsVerticalScrollIndicator={false}
      scrollsToTop={false}
      // The room below lets the last line ride as high as the others.
      contentContainerStyle={{ height: layout.height + 0.8 * height }}
      {...scrollProps}
    >
      {currentLine && (
        <Highlight line={currentLine} index={current} color={look.colors.highlight} />
      )}
      {layout.lines.slice(first, last + 1).map((line, i) => {
        const index = first + i;
        const standing = index < current ? 'past' : index > current ? 'coming' : 'current';
        return (
          <SheetLine key={index} line={line} standing={standing} playhead={playhead} look={look} />
        );
      })}
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
