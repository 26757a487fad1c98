import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from './palette';

interface Props {
  testID: string;
  onPress(): void;
  /** Offers the row's edits. */
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const EDIT_ACTION = [{ name: 'longpress', label: 'Edit' }];

/** A plain row of a list: a tap acts, a long press offers the edits. */
export function ListRow({ style, onLongPress, ...props }: Props) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      accessibilityActions={onLongPress && EDIT_ACTION}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.row, style, pressed && { backgroundColor: palette.surface }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { padding: 8, justifyContent: 'center' } });
