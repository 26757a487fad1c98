import { ConfirmDialog } from '../../controls/ConfirmDialog';
import { counted } from '../../controls/counted';
import { useRemovalCost, useSourceActions, type SourceSummary } from '../../state/sources';

export function RemoveSource({ source, onClose }: { source: SourceSummary; onClose(): void }) {
  const { remove } = useSourceActions();
  const cost = useRemovalCost(source.id);
  if (!cost) return null;
  const songs = counted(cost.songs, 'song');
  const entries = counted(cost.entries, 'set-list entry', 'set-list entries');
  const what = source.kind === 'app_folder' ? 'the app folder’s songs' : `“${source.name}”`;
  return (
    <ConfirmDialog
      title={`Remove ${what}?`}
      text={`This takes ${songs} and ${entries} out of the library. No file is deleted.`}
      actionText="Remove"
      onConfirm={() => remove(source)}
      onClose={onClose}
    />
  );
}
