import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Outcome, type OutcomeProps } from './Outcome';

const ABOVE_TAB_BAR = 64;

/** A passing message. It never takes a touch: on stage, the controls come first. */
export function Toast({ tone, text }: OutcomeProps) {
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={[styles.toast, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      <Outcome tone={tone} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: 8, right: 8, alignItems: 'center', pointerEvents: 'none' },
});
