import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { countUpTo, tickOf } from '../../engine/midi/search';
import { segmentsOf } from '../../engine/sheet/display/segments';
import type { Run, Segment, WordRow } from '../../engine/sheet/display/types';
import { ChordLabel, isSounding } from './ChordLabel';
import { Lyric } from './Lyric';
import type { RowProps } from './rowProps';

/** Each segment is a column of chords over text, so the two start together whatever their widths. */
export function WordRowView({ row, label, spoken, tick, look }: RowProps<WordRow>) {
  const { metrics } = look;
  const segments = useMemo(() => segmentsOf(row, label, metrics), [row, label, metrics]);
  const flow = row.rightToLeft ? styles.leftwards : styles.rightwards;
  const place = row.rightToLeft ? look.styles.chordLeftwards : look.styles.chordRightwards;

  function chords({ labels }: Segment) {
    const names = labels.map((each, i) => (
      <ChordLabel
        key={i}
        label={each}
        sounding={isSounding(each, tick)}
        look={look}
        place={place}
      />
    ));
    return names.length > 1 ? <View style={flow}>{names}</View> : names;
  }

  const lyric = (runs: Run[]) => (
    <Lyric runs={runs} sung={countUpTo(runs, tick, tickOf)} look={look} />
  );

  function words({ runs, tail, hyphen }: Segment) {
    if (tail.length === 0 && !hyphen) return runs.length > 0 && lyric(runs);
    const color = runs.every(run => run.tick <= tick) ? look.styles.sung : look.styles.unsung;
    return (
      <View style={[flow, styles.apart]}>
        {lyric(runs)}
        {hyphen ? (
          <Text
            testID="hyphen"
            allowFontScaling={false}
            style={[look.styles.lyric, styles.hyphen, color]}
          >
            -
          </Text>
        ) : (
          lyric(tail)
        )}
      </View>
    );
  }

  const spare = row.rightToLeft ? styles.spareLeft : styles.spareRight;
  const paddingTop = Math.max(0, row.wordsTop - metrics.chordHeight);
  const belowChords = row.wordsTop > 0 && { paddingTop: metrics.chordHeight };
  return (
    <View accessible aria-label={spoken} style={[flow, spare, { height: row.height, paddingTop }]}>
      {segments.map((segment, i) => (
        <View key={i} style={segment.labels.length === 0 && belowChords}>
          {chords(segment)}
          {words(segment)}
        </View>
      ))}
    </View>
  );
}

// Rows are wrapped already. With room to spare, the platform never wraps one again.
const SPARE = -200;

const styles = StyleSheet.create({
  rightwards: { flexDirection: 'row' },
  leftwards: { flexDirection: 'row-reverse' },
  spareRight: { marginRight: SPARE },
  spareLeft: { marginLeft: SPARE },
  apart: { justifyContent: 'space-between' },
  hyphen: { flexGrow: 1, textAlign: 'center' },
});
