import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, ButtonRow } from './Button';
import { Caption } from './Caption';
import { usePalette } from './palette';
import { usePresentation } from './usePresentation';

interface Props {
  title: string;
  /** The button beside Cancel. A menu has none. */
  action?: { text: string; onPress(): void; destructive?: boolean; busy?: boolean };
  cancelText?: string;
  onCancel(): void;
  children?: ReactNode;
}

/** A menu, a short form or a question. It shows for as long as it is rendered. */
export function Dialog({ title, action, cancelText = 'Cancel', onCancel, children }: Props) {
  const palette = usePalette();
  const { attempt, onShow } = usePresentation();
  return (
    <Modal
      key={attempt}
      onShow={onShow}
      transparent
      supportedOrientations={ANY_WAY_UP}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <SafeAreaView style={styles.centre}>
          <View style={[styles.box, { backgroundColor: palette.surface }]}>
            <Caption kind="rowTitle" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Caption>
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
            <ButtonRow>
              {action && (
                <Button
                  text={action.text}
                  tone={action.destructive ? 'danger' : 'accent'}
                  busy={action.busy}
                  grow={1}
                  onPress={action.onPress}
                />
              )}
              <Button
                text={cancelText}
                tone={action?.destructive ? 'accent' : 'danger'}
                grow={1}
                onPress={onCancel}
              />
            </ButtonRow>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

// Unless told, an iPhone turns a modal upright.
const ANY_WAY_UP = ['portrait', 'portrait-upside-down', 'landscape'] as const;

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#000000b0' },
  centre: { flex: 1, padding: 12, alignItems: 'center', justifyContent: 'center' },
  box: { width: '100%', maxWidth: 480, flexShrink: 1, padding: 8, borderRadius: 4 },
  title: { margin: 4, marginBottom: 8, textAlign: 'center' },
});
