import { StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { ListRow } from '../../controls/ListRow';
import type { SetListEntry } from '../../state/setLists';
import { MissingBadge, OFFLINE_OPACITY } from '../library/Badge';
import { signed } from '../signed';

export const ENTRY_TEXT_HEIGHT = 72;

function settingsOf({ keyOffset, bpm, songBpm }: SetListEntry) {
  const change = Math.round(bpm) - Math.round(songBpm);
  return `Key ${signed(keyOffset)} · ${Math.round(bpm)} BPM${change ? ` (${signed(change)})` : ''}`;
}

interface Props {
  entry: SetListEntry;
  number: number;
  onOpen(): void;
  onEdit(): void;
}

export function EntryRow({ entry, number, onOpen, onEdit }: Props) {
  const { title, note, availability } = entry;
  return (
    <ListRow
      testID="entry-row"
      onPress={onOpen}
      onLongPress={onEdit}
      style={[styles.row, availability === 'offline' && { opacity: OFFLINE_OPACITY }]}
    >
      <Caption kind="button" tone="muted" style={styles.number}>
        {number}
      </Caption>
      <View style={styles.fill}>
        <View style={styles.heading}>
          <Caption kind="rowTitle" numberOfLines={1} style={styles.title}>
            {title}
          </Caption>
          {availability === 'missing' && <MissingBadge />}
        </View>
        <Caption numberOfLines={1}>{settingsOf(entry)}</Caption>
        {note !== '' && (
          <Caption kind="detail" tone="muted" numberOfLines={1}>
            {note.replace(/\s+/g, ' ')}
          </Caption>
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: 0 },
  number: { minWidth: 24 },
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
});
