import { Button } from '../../controls/Button';
import { Dialog } from '../../controls/Dialog';
import { useLibrary, useSongQuery, type SongOrder } from '../../state/library';

export const SORT_NAMES = { title: 'Title', artist: 'Artist', bpm: 'BPM', key: 'Key' };

const SORTS = Object.keys(SORT_NAMES) as SongOrder['by'][];

export function SortMenu({ onClose }: { onClose(): void }) {
  const { list } = useLibrary();
  const chosen = useSongQuery().by;
  return (
    <Dialog title="Sort by" onCancel={onClose}>
      {SORTS.map(by => (
        <Button
          key={by}
          text={SORT_NAMES[by]}
          on={by === chosen}
          onPress={() => {
            void list.ask({ by });
            onClose();
          }}
        />
      ))}
    </Dialog>
  );
}
