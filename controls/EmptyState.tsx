import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';

/** One sentence on what to do, with the button that does it. */
export function EmptyState({ text, children }: { text: string; children?: ReactNode }) {
  return (
    <View style={styles.box}>
      <Caption style={styles.text}>{text}</Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 24, gap: 12, alignItems: 'center' },
  text: { textAlign: 'center' },
});
