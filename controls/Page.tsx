import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Caption } from './Caption';
import { usePalette } from './palette';

interface Props {
  title?: string;
  /** Shows a back button beside the title. */
  onBack?(): void;
  /** What the grey panel on top holds, under the title. */
  panel?: ReactNode;
  /** For a screen with no tab bar beneath it to keep clear of the home bar. */
  pushed?: boolean;
  children?: ReactNode;
}

/** A screen: the grey panel on top and the page beneath, clear of notches and system bars. */
export function Page({ title, onBack, panel, pushed, children }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      <View
        style={{
          backgroundColor: palette.surface,
          paddingTop: insets.top,
          paddingLeft: insets.left + 4,
          paddingRight: insets.right + 4,
        }}
      >
        {title !== undefined && (
          <View style={styles.heading}>
            {onBack && <Button icon="arrow-left" label="Back" onPress={onBack} />}
            <Caption kind="screenTitle" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Caption>
            {onBack && <View style={styles.balance} />}
          </View>
        )}
        {panel}
      </View>
      <View
        style={[
          styles.fill,
          { marginLeft: insets.left, marginRight: insets.right },
          pushed && { marginBottom: insets.bottom },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  balance: { width: 52 },
});
