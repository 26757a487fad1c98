import { memo } from 'react';
import { Text } from 'react-native';
import type { Run } from '../../engine/sheet/display/types';
import type { SheetLook } from './sheetLook';

interface Props {
  runs: Run[];
  /** How many of them are sung. */
  sung: number;
  look: SheetLook;
}

/** Each syllable is always a span of its own, so a change of colour leaves the shaping as it is. */
function LyricView({ runs, sung, look: { styles } }: Props) {
  return (
    <Text allowFontScaling={false} style={styles.lyric}>
      {runs.map((run, i) => (
        <Text key={i} testID="syllable" style={i < sung ? styles.sung : styles.unsung}>
          {run.text}
        </Text>
      ))}
    </Text>
  );
}

// A change of key makes new runs of the same words.
export const Lyric = memo(
  LyricView,
  (a, b) =>
    a.sung === b.sung &&
    a.look === b.look &&
    a.runs.length === b.runs.length &&
    a.runs.every((run, i) => run.text === b.runs[i]!.text),
);
