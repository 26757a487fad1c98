import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';
import { usePalette } from './palette';

export interface OutcomeProps {
  /** Green for success, red for failure, goldenrod for pending or a warning. */
  tone: 'active' | 'danger' | 'warning';
  text: string;
}

/** A result, in a thinly outlined box. */
export function Outcome({ tone, text }: OutcomeProps) {
  const palette = usePalette();
  return (
    <View
      role="alert"
      style={[styles.box, { borderColor: palette[tone], backgroundColor: palette.page }]}
    >
      <Caption kind="detail">{text}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ box: { borderWidth: 1, padding: 12, margin: 4 } });
