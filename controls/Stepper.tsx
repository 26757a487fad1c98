import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Caption } from './Caption';

interface Props {
  /** Names the two buttons for screen readers: "Key down", "Key up". */
  name: string;
  heading: string;
  buttonStyle?: ViewStyle;
  onStep(direction: -1 | 1): void;
  /** The value, as text or a field. */
  children: ReactNode;
}

export function Stepper({ name, heading, buttonStyle, onStep, children }: Props) {
  return (
    <View style={styles.stepper}>
      <Button icon="minus" label={`${name} down`} style={buttonStyle} onPress={() => onStep(-1)} />
      <View style={styles.value}>
        <Caption kind="label" tone="muted" numberOfLines={1} style={styles.heading}>
          {heading}
        </Caption>
        {children}
      </View>
      <Button icon="plus" label={`${name} up`} style={buttonStyle} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, alignItems: 'center' },
  // Not in capitals by force: "Bbm" and "BBM" are not the same key.
  heading: { textTransform: 'none', fontSize: 13 },
});
