import { StyleSheet, Text, View } from 'react-native';
import type { Run, Segment, WordRow } from '../../engine/sheet/display/types';
import { ChordLabel, isSounding } from './ChordLabel';
import type { SheetLook } from './sheetLook';

interface Props {
  row: WordRow;
  tick: number;
  look: SheetLook;
}

/** Each segment is a column of chords over text, so the two start together whatever their widths. */
export function WordRowView({ row, tick, look }: Props) {
  const { metrics, colors } = look;
  const flow = row.rightToLeft ? styles.leftwards : styles.rightwards;
  const colorAt = (start: number) => (start <= tick ? colors.sung : colors.unsung);
  const chordStrip = {
    height: row.wordsTop,
    paddingTop: row.wordsTop - metrics.chordHeight,
    gap: metrics.chordGap,
    [row.rightToLeft ? 'paddingLeft' : 'paddingRight']: metrics.chordGap,
  };
  const belowChords = { paddingTop: row.wordsTop };

  const text = (runs: Run[]) => (
    <Text allowFontScaling={false} style={look.lyricText}>
      {runs.map((run, i) => (
        <Text key={i} testID="syllable" style={{ color: colorAt(run.tick) }}>
          {run.text}
        </Text>
      ))}
    </Text>
  );

  const words = ({ runs, tail, hyphen }: Segment) => {
    if (tail.length === 0 && !hyphen) return text(runs);
    return (
      <View style={[flow, styles.apart]}>
        {text(runs)}
        {hyphen ? (
          <Text
            testID="hyphen"
            allowFontScaling={false}
            style={[look.lyricText, styles.hyphen, { color: colorAt(runs[runs.length - 1]!.tick) }]}
          >
            -
          </Text>
        ) : (
          text(tail)
        )}
      </View>
    );
  };

  return (
    <View
      style={[flow, row.rightToLeft ? styles.spareLeft : styles.spareRight, { height: row.height }]}
    >
      {row.segments.map((segment, i) => (
        <View key={i} style={segment.labels.length === 0 && belowChords}>
          {segment.labels.length > 0 && (
            <View style={[flow, chordStrip]}>
              {segment.labels.map((label, j) => (
                <ChordLabel key={j} label={label} sounding={isSounding(label, tick)} look={look} />
              ))}
            </View>
          )}
          {segment.runs.length + segment.tail.length > 0 && words(segment)}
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
