import { memo } from 'react';
import { Text } from 'react-native';
import type { Label } from '../../engine/sheet/display/types';
import type { SheetLook } from './sheetLook';

interface Props {
  label: Label;
  sounding: boolean;
  look: SheetLook;
  /** Places it inside a bar. Without it, labels follow one another. */
  left?: number;
}

export const isSounding = (label: Label, tick: number) =>
  label.tick <= tick && tick < label.untilTick;

export const ChordLabel = memo(function ChordLabelView({ label, sounding, look, left }: Props) {
  const { metrics, colors } = look;
  const color = label.repeat ? colors.faint : colors.chord;
  return (
    <Text
      testID={label.repeat ? 'repeated-chord' : 'chord'}
      allowFontScaling={false}
      style={[
        look.chordText,
        {
          color,
          fontSize: label.size,
          borderBottomWidth: metrics.underline,
          borderColor: sounding ? color : 'transparent',
        },
        left !== undefined && { position: 'absolute', left, top: metrics.barPadding },
      ]}
    >
      {label.text}
    </Text>
  );
});
