import { StyleSheet } from 'react-native';
import { Caption } from './Caption';
import { SaveDialog } from './SaveDialog';

interface Props {
  title: string;
  /** What will be lost. */
  text: string;
  actionText: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmDialog({ text, onConfirm, ...props }: Props) {
  return (
    <SaveDialog destructive onSave={onConfirm} {...props}>
      <Caption style={styles.text}>{text}</Caption>
    </SaveDialog>
  );
}

const styles = StyleSheet.create({ text: { margin: 4, marginBottom: 12 } });
