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
  grow?: number;
}

export function AddShareButton({ onAdd, grow }: Props) {
  const draft = useShareForm(onAdd);
  const { supported, isOpen, failure, connecting, connect, close } = draft;
  const field = (name: keyof ShareForm) =>
    ({
      value: draft.form[name],
      error: draft.errors?.[name],
      onChangeText: (text: string) => draft.edit(name, text),
      autoCapitalize: 'none',
      autoCorrect: false,
    }) as const;

  return (
    <>
      <Button icon="lan" text={TITLE} grow={grow} onPress={draft.open} />
      {isOpen && !supported && (
        <Dialog title={TITLE} cancelText="Close" onCancel={close}>
          <Outcome tone="warning" text={NEEDS_PHONE_APP} />
        </Dialog>
      )}
      {isOpen && supported && (
        <Dialog
          title={TITLE}
          action={{ text: 'Connect', busy: connecting, onPress: connect }}
          onCancel={close}
        >
          {failure && <Outcome tone="danger" text={failure.text} />}
          {failure?.needsPermission && (
            <Button text="Open Settings" onPress={draft.openPermissions} />
          )}
          <TextField label="Host" placeholder="192.168.1.20 or \\host\share" {...field('host')} />
          <TextField label="Share" placeholder="Music" {...field('share')} />
          <TextField label="User" placeholder="Empty for a guest" {...field('user')} />
          <TextField
            label="Password"
            secureTextEntry
            returnKeyType="go"
            onSubmitEditing={connect}
            {...field('password')}
          />
        </Dialog>
      )}
    </>
  );
}
