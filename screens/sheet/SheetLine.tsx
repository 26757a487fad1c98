import { createContext, memo, useContext, useMemo } from 'react';
import { View } from 'react-native';
import { lastUpTo } from '../../engine/midi/search';
import type { Labeller } from '../../engine/sheet/display/labels';
import { changeTicks, spokenText } from '../../engine/sheet/display/rowFacts';
import type { PlacedLine, Row } from '../../engine/sheet/display/types';
import { BarRowView } from './BarRowView';
import { useAtTick, type Playhead } from './playhead';
import type { SheetLook } from './sheetLook';
import { WordRowView } from './WordRowView';

/** Names chords in the key in use. As a context, it reaches the rows without rendering the rest. */
export const LabelContext = createContext<Labeller | null>(null);

interface Shared {
  playhead: Playhead;
  look: SheetLook;
}

/** A row follows the playhead by itself, so a syllable renders nothing else. */
const LiveRow = memo(function LiveRowView({ row, playhead, look }: Shared & { row: Row }) {
  const changes = useMemo(() => changeTicks(row), [row]);
  const tick = useAtTick(playhead, now => lastUpTo(changes, now, Number) ?? -Infinity);
  const label = useContext(LabelContext)!;
  const spoken = useMemo(() => spokenText(row, label), [row, label]);
  const shared = { label, spoken, tick, look };
  return row.kind === 'words' ? (
    <WordRowView row={row} {...shared} />
  ) : (
    <BarRowView row={row} {...shared} />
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
