import { memo } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { Label } from '../../engine/sheet/display/types';
import type { SheetLook } from './sheetLook';

interface Props {
  label: Label;
  sounding: boolean;
  look: SheetLook;
  place: TextStyle;
}

export const isSounding = (label: Label, tick: number) =>
  label.tick <= tick && tick < label.untilTick;

export const ChordLabel = memo(function ChordLabelView({ label, sounding, look, place }: Props) {
  const { metrics, styles } = look;
  return (
    <Text
      testID={label.repeat ? 'repeated-chord' : 'chord'}
      allowFontScaling={false}
      style={[
        styles.chord,
        label.repeat && styles.repeatedChord,
        !sounding && styles.silentChord,
        label.size < metrics.chordSize && { fontSize: label.size },
        place,
      ]}
    >
      {label.text}
    </Text>
  );
});
