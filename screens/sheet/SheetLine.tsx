import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { lastUpTo } from '../../engine/midi/search';
import { changeTicks, spokenText } from '../../engine/sheet/display/rowFacts';
import type { PlacedLine, Row } from '../../engine/sheet/display/types';
import { BarRowView } from './BarRowView';
import { useAtTick, type Playhead } from './playhead';
import type { SheetLook } from './sheetLook';
import { WordRowView } from './WordRowView';

interface Shared {
  playhead: Playhead;
  look: SheetLook;
}

/** A row follows the playhead by itself, so a syllable renders nothing else. */
const LiveRow = memo(function LiveRowView({ row, playhead, look }: Shared & { row: Row }) {
  const changes = useMemo(() => changeTicks(row), [row]);
  const tick = useAtTick(playhead, now => lastUpTo(changes, now, Number) ?? -Infinity);
  return row.kind === 'words' ? (
    <WordRowView row={row} tick={tick} look={look} />
  ) : (
    <BarRowView row={row} tick={tick} look={look} />
  );
});

interface Props extends Shared {
  line: PlacedLine;
  standing: 'past' | 'current' | 'coming';
}

export const SheetLine = memo(function SheetLineView({ line, standing, playhead, look }: Props) {
  return (
    <View
      testID={`${standing}-line`}
      accessible
      aria-label={line.rows.map(spokenText).join(' ')}
      style={{
        position: 'absolute',
        top: line.top,
        left: look.metrics.margin,
        right: look.metrics.margin,
        paddingVertical: look.metrics.linePadding,
        opacity: standing === 'past' ? look.colors.pastOpacity : 1,
      }}
    >
      {line.rows.map((row, i) => (
        <LiveRow key={i} row={row} playhead={playhead} look={look} />
      ))}
    </View>
  );
});
