import { StyleSheet, View } from 'react-native';
import type { BarRow } from '../../engine/sheet/display/types';
import { ChordLabel, isSounding } from './ChordLabel';
import type { SheetLook } from './sheetLook';

interface Props {
  row: BarRow;
  tick: number;
  look: SheetLook;
}

export function BarRowView({ row, tick, look }: Props) {
  const { metrics, colors } = look;
  const barLine = {
    width: metrics.barLine,
    marginVertical: metrics.barPadding,
    backgroundColor: colors.faint,
  };
  return (
    <View style={[styles.row, { height: row.height }]}>
      {row.cells.map((cell, i) => (
        <View key={i} testID="bar" style={[styles.row, { width: cell.width }]}>
          {cell.tick <= tick && tick < cell.endTick ? (
            <View testID="lit-bar" style={[styles.lit, { borderColor: colors.sung }]} />
          ) : (
            cell.barLine && <View style={barLine} />
          )}
          {cell.labels.map((label, j) => (
            <ChordLabel
              key={j}
              label={label}
              left={label.left}
              sounding={isSounding(label, tick)}
              look={look}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  lit: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: -1,
    right: -2,
    borderWidth: 3,
    borderRadius: 4,
  },
});
