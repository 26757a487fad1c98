import { useState } from 'react';
import { SaveDialog } from '../../controls/SaveDialog';
import { TextField } from '../../controls/TextField';

interface Props {
  title: string;
  name?: string;
  onSave(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameDialog({ title, name = '', onSave, onClose }: Props) {
  const [draft, setDraft] = useState(name);
  return (
    <SaveDialog title={title} onSave={() => onSave(draft)} onClose={onClose}>
      <TextField label="Name" value={draft} onChangeText={setDraft} autoFocus />
    </SaveDialog>
  );
}
