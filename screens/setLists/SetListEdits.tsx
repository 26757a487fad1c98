import { useState } from 'react';
import { Button } from '../../controls/Button';
import { ConfirmDialog } from '../../controls/ConfirmDialog';
import { counted } from '../../controls/counted';
import { Dialog } from '../../controls/Dialog';
import { useSetListActions, type SetList } from '../../state/setLists';
import { NameDialog } from './NameDialog';

export type SetListEdit = 'menu' | 'rename' | 'delete';

interface Props {
  list: SetList;
  first: SetListEdit;
  onClose(): void;
  onDeleted?(): void;
}

export function SetListEdits({ list, first, onClose, onDeleted }: Props) {
  const { rename, remove } = useSetListActions();
  const [step, setStep] = useState(first);
  if (step === 'rename') {
    const save = (name: string) => rename(list.id, name);
    return <NameDialog title="Rename set list" name={list.name} onSave={save} onClose={onClose} />;
  }
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${list.name}”?`}
        text={`It has ${counted(list.songCount, 'entry', 'entries')}. The songs stay in the library.`}
        actionText="Delete"
        onConfirm={() => remove(list.id).then(onDeleted)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={list.name} onCancel={onClose}>
      <Button text="Rename" onPress={() => setStep('rename')} />
      <Button text="Delete" tone="danger" onPress={() => setStep('delete')} />
    </Dialog>
  );
}
