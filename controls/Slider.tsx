import CommunitySlider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';
import { usePalette } from './palette';

/** The community slider in the app's colours. */
export function Slider({ style, ...props }: SliderProps) {
  const palette = usePalette();
  return (
    <CommunitySlider
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.muted}
      thumbTintColor={palette.ink}
      tapToSeek
      style={[styles.slider, style]}
      {...props}
    />
  );
}

interface Props {
  label: string;
  /** Where the label alone would not tell a screen reader which slider this is. */
  spokenLabel?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  onChange(value: number): void;
}

/** A slider under its capital label and its value. */
export function SliderField(props: Props) {
  const { label, spokenLabel = label, value, min, max, step = 1, unit = '', onChange } = props;
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Caption kind="label" tone="muted">
          {label}
        </Caption>
        <Caption kind="detail">{`${value}${unit}`}</Caption>
      </View>
      <Slider
        accessibilityLabel={spokenLabel}
        // Counted from the minimum: the library takes a value of 0 for "none", which misplaces a centred pan.
        value={value - min}
        maximumValue={max - min}
        step={step}
        onValueChange={offset => onChange(min + offset)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: 44 },
  field: { marginHorizontal: 4 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline' },
});
