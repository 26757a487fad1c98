import { Button } from '../../controls/Button';
import { Dialog } from '../../controls/Dialog';
import { Outcome } from '../../controls/Outcome';
import { TextField } from '../../controls/TextField';
import {
  NEEDS_PHONE_APP,
  useShareForm,
  type ShareForm,
  type SourceAddress,
} from '../../state/shareForm';

const TITLE = 'Network share';

interface Props {
  /** Gets a share whose login has worked, and resolves once it is stored. */
  onAdd(address: SourceAddress): Promise<unknown>;
}

type Draft = ReturnType<typeof useShareForm>;

export function AddShareButton({ onAdd }: Props) {
  const draft = useShareForm(onAdd);
  return (
    <>
      <Button icon="lan" text={TITLE} onPress={draft.open} />
      {draft.isOpen && <ShareDialog draft={draft} />}
    </>
  );
}

function ShareDialog({ draft }: { draft: Draft }) {
  const { supported, failure, connecting: busy, connect: onPress, close } = draft;
  if (!supported) {
    return (
      <Dialog title={TITLE} cancelText="Close" onCancel={close}>
        <Outcome tone="warning" text={NEEDS_PHONE_APP} />
      </Dialog>
    );
  }
  // In place of the fields: beside them, a keyboard or a short screen would hide it.
  if (failure) {
    return (
      <Dialog
        title={TITLE}
        action={{ text: 'Try again', busy, onPress }}
        cancelText="Edit"
        onCancel={draft.backToForm}
      >
        <Outcome tone="danger" text={failure.text} />
        {failure.needsPermission && <Button text="Open Settings" onPress={draft.openPermissions} />}
      </Dialog>
    );
  }

  const field = (name: keyof ShareForm) =>
    ({
      value: draft.form[name],
      error: draft.errors?.[name],
      onChangeText: (text: string) => draft.edit(name, text),
      autoCapitalize: 'none',
      autoCorrect: false,
    }) as const;
  return (
    <Dialog title={TITLE} action={{ text: 'Connect', busy, onPress }} onCancel={close}>
      <TextField label="Host" placeholder="192.168.1.20 or \\host\share" {...field('host')} />
      <TextField label="Share" placeholder="Music" {...field('share')} />
      <TextField label="User" placeholder="Empty, or Guest, for no account" {...field('user')} />
      <TextField
        label="Password"
        secureTextEntry
        returnKeyType="go"
        onSubmitEditing={onPress}
        {...field('password')}
      />
    </Dialog>
  );
}
