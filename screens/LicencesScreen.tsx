import { useState } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';
import { Caption } from '../controls/Caption';
import { Dialog } from '../controls/Dialog';
import { Page } from '../controls/Page';
import { LICENCES } from '../state/licences';
import { useRootNavigation } from './routes';

export function LicencesScreen() {
  const navigation = useRootNavigation();
  const [opened, setOpened] = useState<(typeof LICENCES)[number] | null>(null);
  return (
    <Page title="Licences" pushed onBack={navigation.goBack}>
      <FlatList
        data={LICENCES}
        renderItem={({ item }) => (
          <Pressable
            role="button"
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            onPress={() => setOpened(item)}
          >
            <Caption kind="button">{item.name}</Caption>
            <Caption kind="detail" tone="muted">
              {item.licence}
            </Caption>
          </Pressable>
        )}
      />
      {opened && (
        <Dialog title={opened.name} cancelText="Close" onCancel={() => setOpened(null)}>
          <Caption kind="detail">{opened.text}</Caption>
        </Dialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ row: { padding: 8 }, pressed: { opacity: 0.5 } });
