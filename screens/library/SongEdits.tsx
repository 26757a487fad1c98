import { useState } from 'react';
import { Button } from '../../controls/Button';
import { ConfirmDialog } from '../../controls/ConfirmDialog';
import { counted } from '../../controls/counted';
import { Dialog } from '../../controls/Dialog';
import { Outcome } from '../../controls/Outcome';
import { SaveDialog } from '../../controls/SaveDialog';
import { TextField } from '../../controls/TextField';
import { useLibrary, type Song } from '../../state/library';
import { useEntryCount } from '../../state/setLists';
import { AddToSetList } from './AddToSetList';

interface Props {
  song: Song;
  onClose(): void;
}

/** The menu that a long press opens, and the dialogs that it leads to. */
export function SongEdits(props: Props) {
  const { song, onClose } = props;
  const [step, setStep] = useState<'menu' | 'add' | 'rename' | 'remove'>('menu');
  const entryCount = useEntryCount(song.id);
  if (step === 'add') return <AddToSetList {...props} />;
  if (step === 'rename') return <Rename {...props} />;
  if (step === 'remove' && entryCount !== undefined) {
    return <Remove {...props} entryCount={entryCount} />;
  }
  return (
    <Dialog title={song.title} onCancel={onClose}>
      {song.warning !== null && <Outcome tone="warning" text={song.warning} />}
      <Button text="Add to set list" onPress={() => setStep('add')} />
      <Button text="Edit title/artist" onPress={() => setStep('rename')} />
      {!song.isSample && (
        <Button text="Remove from library" tone="danger" onPress={() => setStep('remove')} />
      )}
    </Dialog>
  );
}

function Rename({ song, onClose }: Props) {
  const { songs } = useLibrary();
  const [title, setTitle] = useState(song.title);
  const [artist, setArtist] = useState(song.artist ?? '');
  return (
    <SaveDialog
      title="Edit title/artist"
      onSave={() => songs.rename(song.id, { title, artist })}
      onClose={onClose}
    >
      <TextField label="Title" value={title} onChangeText={setTitle} autoFocus />
      <TextField label="Artist" value={artist} onChangeText={setArtist} />
    </SaveDialog>
  );
}

function Remove({ song, entryCount, onClose }: Props & { entryCount: number }) {
  const { songs } = useLibrary();
  const entries = counted(entryCount, 'set-list entry', 'set-list entries');
  const loss = entryCount > 0 ? `This also deletes ${entries}.` : 'It is in no set list.';
  return (
    <ConfirmDialog
      title={`Remove “${song.title}”?`}
      text={`${loss} The file stays where it is; pick it again to bring the song back.`}
      actionText="Remove"
      onConfirm={() => songs.remove(song.id)}
      onClose={onClose}
    />
  );
}
