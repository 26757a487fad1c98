import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Caption } from '../controls/Caption';
import { counted } from '../controls/counted';
import { EmptyState } from '../controls/EmptyState';
import { ListRow } from '../controls/ListRow';
import { Page } from '../controls/Page';
import { useSetListActions, useSetLists, type SetList } from '../state/setLists';
import { NameDialog } from './setLists/NameDialog';
import type { SetListRoutes } from './setLists/routes';
import { SetListEdits } from './setLists/SetListEdits';
import { SetListScreen } from './SetListScreen';

const Stack = createNativeStackNavigator<SetListRoutes>();

/** An opened set list stays inside the tab, so that the Library is one tap away. */
export function SetListsScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="AllSetLists" component={AllSetLists} />
      <Stack.Screen name="SetList" component={SetListScreen} />
    </Stack.Navigator>
  );
}

function AllSetLists({ navigation }: NativeStackScreenProps<SetListRoutes, 'AllSetLists'>) {
  const lists = useSetLists();
  const { create } = useSetListActions();
  const [naming, setNaming] = useState(false);
  const [edited, setEdited] = useState<SetList | null>(null);
  return (
    <Page
      title="Set Lists"
      panel={
        <Button
          icon="plus"
          text="New set list"
          style={styles.add}
          onPress={() => setNaming(true)}
        />
      }
    >
      <FlatList
        data={lists}
        renderItem={({ item }) => (
          <ListRow
            testID="set-list-row"
            onPress={() => navigation.navigate('SetList', { id: item.id })}
            onLongPress={() => setEdited(item)}
          >
            <Caption kind="rowTitle" numberOfLines={1}>
              {item.name}
            </Caption>
            <Caption>{counted(item.songCount, 'song')}</Caption>
          </ListRow>
        )}
        ListEmptyComponent={
          lists && <EmptyState text="No set lists yet. Make one for your next gig." />
        }
      />
      {naming && (
        <NameDialog title="New set list" onSave={create} onClose={() => setNaming(false)} />
      )}
      {edited && <SetListEdits list={edited} first="menu" onClose={() => setEdited(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ add: { marginBottom: 8 } });
