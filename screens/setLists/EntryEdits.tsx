import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../controls/Button';
import { ConfirmDialog } from '../../controls/ConfirmDialog';
import { Dialog } from '../../controls/Dialog';
import { SaveDialog } from '../../controls/SaveDialog';
import { TextField } from '../../controls/TextField';
import { MAX_NOTE_LENGTH, useSetListActions, type SetListEntry } from '../../state/setLists';

export function EntryEdits({ entry, onClose }: { entry: SetListEntry; onClose(): void }) {
  const { saveNote, removeEntry } = useSetListActions();
  const [step, setStep] = useState<'menu' | 'note' | 'remove'>('menu');
  const [note, setNote] = useState(entry.note);
  if (step === 'note') {
    return (
      <SaveDialog title={entry.title} onSave={() => saveNote(entry.id, note)} onClose={onClose}>
        <TextField
          label="Note"
          value={note}
          onChangeText={setNote}
          maxLength={MAX_NOTE_LENGTH}
          multiline
          autoFocus
          style={styles.note}
        />
      </SaveDialog>
    );
  }
  if (step === 'remove') {
    return (
      <ConfirmDialog
        title={`Remove “${entry.title}”?`}
        text="Its key, tempo, mix and note in this set list go with it."
        actionText="Remove"
        onConfirm={() => removeEntry(entry.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title={entry.title} onCancel={onClose}>
      <Button text="Edit note" onPress={() => setStep('note')} />
      <Button text="Remove from set list" tone="danger" onPress={() => setStep('remove')} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ note: { height: 120, textAlignVertical: 'top' } });
