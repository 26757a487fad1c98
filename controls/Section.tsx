import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from './Caption';

/** A part of a form, under its capital label. */
export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Caption kind="label" tone="muted" role="heading" style={styles.label}>
        {label}
      </Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: 16 }, label: { margin: 4 } });
