import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';

/** Ordinary; chosen or running; an idle toggle; cancelling, deleting or silencing; pending. */
export type ButtonTone = 'accent' | 'active' | 'muted' | 'danger' | 'warning';

type Face =
  | { text: string; icon?: IconName; label?: string }
  | { text?: undefined; icon: IconName; label: string };

type Props = Face & {
  onPress(): void;
  tone?: ButtonTone;
  /** Makes it a toggle: grey while off, and `tone` (green unless given) while on. */
  on?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Its share of a `ButtonRow`; 0 for no more than its face needs. */
  grow?: number;
  style?: StyleProp<ViewStyle>;
};

function borderTone({ tone, on, busy }: Props): ButtonTone {
  if (busy) return 'warning';
  if (on === undefined) return tone ?? 'accent';
  return on ? (tone ?? 'active') : 'muted';
}

export function Button(props: Props) {
  const { text, icon, label, onPress, on, disabled, busy, grow = 0, style } = props;
  const palette = usePalette();
  const borderColor = palette[borderTone(props)];
  return (
    <Pressable
      role={on === undefined ? 'button' : 'switch'}
      aria-label={label ?? text}
      aria-checked={on}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { borderColor, opacity: disabled ? 0.4 : 1 },
        on && styles.on,
        grow > 0 && { flex: grow },
        pressed && { backgroundColor: `${borderColor}55` },
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={palette.warning} /> : icon && <Icon name={icon} />}
      {text !== undefined && (
        <Caption kind="button" style={styles.text}>
          {text}
        </Caption>
      )}
    </Pressable>
  );
}

export function ButtonRow({ children }: { children?: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: 44,
    margin: 4,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  // Dark green and dark grey are hard to tell apart, so the state is not in the colour alone.
  on: { borderWidth: 4, paddingHorizontal: 4 },
  text: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row' },
});
