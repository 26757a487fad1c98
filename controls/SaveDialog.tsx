import { useRef, useState, type ReactNode } from 'react';
import { Dialog } from './Dialog';
import { Outcome } from './Outcome';

interface Props {
  title: string;
  actionText?: string;
  destructive?: boolean;
  /** If it rejects, the dialog stays, with what was typed and the cause. */
  onSave(): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A short form or a question whose answer is stored. */
export function SaveDialog(props: Props) {
  const { title, actionText = 'Save', destructive, onSave, onClose, children } = props;
  const [failure, setFailure] = useState<string | null>(null);
  const saving = useRef(false);

  async function save() {
    if (saving.current) return;
    saving.current = true;
    await onSave().then(onClose, (error: Error) => setFailure(error.message));
    saving.current = false;
  }

  return (
    <Dialog
      title={title}
      action={{ text: actionText, destructive, onPress: save }}
      onCancel={onClose}
    >
      {children}
      {failure !== null && <Outcome tone="danger" text={failure} />}
    </Dialog>
  );
}
