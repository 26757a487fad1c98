import { useState } from 'react';
import { Button } from '../../controls/Button';
import { Dialog } from '../../controls/Dialog';
import type { Song } from '../../state/library';
import { useNotices } from '../../state/notices';
import { useSetListActions, useSetLists, type SetList } from '../../state/setLists';
import { NameDialog } from '../setLists/NameDialog';

export function AddToSetList({ song, onClose }: { song: Song; onClose(): void }) {
  const notices = useNotices();
  const { addEntry, create } = useSetListActions();
  const lists = useSetLists();
  const [naming, setNaming] = useState(false);
  const confirm = (name: string) => notices.show('active', `Added to ${name}.`);

  function addTo({ id, name }: SetList) {
    onClose();
    void notices.attempt('The song could not be added', async () => {
      await addEntry(id, song.id);
      confirm(name);
    });
  }

  async function addToNew(name: string) {
    await create(name, song.id);
    confirm(name.trim());
  }

  if (naming) return <NameDialog title="New set list" onSave={addToNew} onClose={onClose} />;
  return (
    <Dialog title="Add to set list" onCancel={onClose}>
      {lists?.map(list => (
        <Button key={list.id} text={list.name} onPress={() => addTo(list)} />
      ))}
      <Button icon="plus" text="New set list" onPress={() => setNaming(true)} />
    </Dialog>
  );
}
