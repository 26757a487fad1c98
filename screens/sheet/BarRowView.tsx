import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cellsOf } from '../../engine/sheet/display/barRows';
import type { BarRow } from '../../engine/sheet/display/types';
import { ChordLabel, isSounding } from './ChordLabel';
import type { RowProps } from './rowProps';

export function BarRowView({ row, label, spoken, tick, look }: RowProps<BarRow>) {
  const { metrics } = look;
  const cells = useMemo(() => cellsOf(row, label, metrics), [row, label, metrics]);
  return (
    <View accessible aria-label={spoken} style={[styles.row, { height: row.height }]}>
      {cells.map((cell, i) => (
        <View key={i} testID="bar" style={[styles.row, { width: cell.width }]}>
          {cell.tick <= tick && tick < cell.endTick ? (
            <View testID="lit-bar" style={look.styles.litBar} />
          ) : (
            cell.barLine && <View style={look.styles.barLine} />
          )}
          {cell.labels.map((each, j) => (
            <ChordLabel
              key={j}
              label={each}
              sounding={isSounding(each, tick)}
              look={look}
              place={{ position: 'absolute', left: each.left, top: metrics.barPadding }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
