import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { Page } from '../controls/Page';
import { ReorderableList } from '../controls/ReorderableList';
import { useRowHeight } from '../controls/useRowHeight';
import { useNotices } from '../state/notices';
import { useEntries, useSetList, useSetListActions, type SetListEntry } from '../state/setLists';
import { useRootNavigation } from './routes';
import { EntryEdits } from './setLists/EntryEdits';
import { ENTRY_TEXT_HEIGHT, EntryRow } from './setLists/EntryRow';
import type { SetListRoutes } from './setLists/routes';
import { SetListEdits, type SetListEdit } from './setLists/SetListEdits';
import { useOpenInPlayer } from './useOpenInPlayer';

type Props = NativeStackScreenProps<SetListRoutes, 'SetList'>;

export function SetListScreen({ route: { params }, navigation }: Props) {
  const list = useSetList(params.id);
  const [edit, setEdit] = useState<SetListEdit | null>(null);
  const panel = (
    <View style={styles.panel}>
      <ButtonRow>
        <Button text="Rename" grow={1} onPress={() => setEdit('rename')} />
        <Button text="Delete" tone="danger" grow={1} onPress={() => setEdit('delete')} />
      </ButtonRow>
    </View>
  );
  return (
    <Page title={list?.name ?? ''} onBack={navigation.goBack} panel={panel}>
      <Entries setListId={params.id} />
      {list && edit && (
        <SetListEdits
          list={list}
          first={edit}
          onClose={() => setEdit(null)}
          onDeleted={navigation.goBack}
        />
      )}
    </Page>
  );
}

function Entries({ setListId }: { setListId: string }) {
  const navigation = useRootNavigation();
  const notices = useNotices();
  const entries = useEntries(setListId);
  const { moveEntry } = useSetListActions();
  const { openEntry } = useOpenInPlayer();
  const rowHeight = useRowHeight(ENTRY_TEXT_HEIGHT);
  const [edited, setEdited] = useState<SetListEntry | null>(null);

  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <EmptyState text="No songs yet. Press and hold a song in the Library to add it.">
        <Button
          text="Go to Library"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ReorderableList
        items={entries}
        rowHeight={rowHeight}
        nameOf={entry => entry.title}
        onMove={(id, toIndex) =>
          notices.attempt('The order could not be saved', () => moveEntry(id, toIndex))
        }
        renderRow={(entry, index) => (
          <EntryRow
            entry={entry}
            number={index + 1}
            onOpen={() => openEntry(setListId, entry.id)}
            onEdit={() => setEdited(entry)}
          />
        )}
      />
      {edited && <EntryEdits entry={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingBottom: 4 } });
