import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { Icon } from '../../controls/Icon';
import { ListRow } from '../../controls/ListRow';
import { usePalette } from '../../controls/palette';
import { keyName, parseKey } from '../../engine/music/keys';
import type { Notation } from '../../engine/music/types';
import type { SongFormat } from '../../engine/sheet/types';
import type { Song } from '../../state/library';
import { Badge, MissingBadge, OFFLINE_OPACITY } from './Badge';

export const SONG_TEXT_HEIGHT = 54;
const ICON_SIZE = 22;

const FORMAT_NAMES: Record<SongFormat, string> = {
  smf: 'SMF',
  kar: 'KAR',
  xf: 'XF',
  mlive: 'M-Live',
  solton: 'Solton',
  gm_karaoke: 'GM',
};

interface Props {
  song: Song;
  notation: Notation;
  height: number;
  onOpen(songId: string): void;
  onEdit(song: Song): void;
}

function Row({ song, notation, height, onOpen, onEdit }: Props) {
  const borderColor = usePalette().surface;
  const offline = song.availability === 'offline';
  return (
    <ListRow
      testID="song-row"
      onPress={() => onOpen(song.id)}
      onLongPress={() => onEdit(song)}
      style={[styles.row, { height, borderColor, opacity: offline ? OFFLINE_OPACITY : 1 }]}
    >
      <View style={styles.line}>
        <Caption kind="rowTitle" numberOfLines={1} style={styles.name}>
          {song.title}
        </Caption>
        {song.availability === 'missing' && <MissingBadge />}
        {offline && <Icon name="cloud-off-outline" label="Offline" size={ICON_SIZE} />}
        {song.warning !== null && (
          <Icon name="alert-outline" label="Warning" tone="warning" size={ICON_SIZE} />
        )}
        {song.hasLyrics && (
          <Icon name="script-text-outline" label="Lyrics" tone="accent" size={ICON_SIZE} />
        )}
        {song.hasChords && (
          <Icon name="guitar-acoustic" label="Chords" tone="accent" size={ICON_SIZE} />
        )}
      </View>
      <View style={styles.line}>
        <Caption numberOfLines={1} style={styles.name}>
          {song.artist ?? (song.isSample && 'Sample song')}
        </Caption>
        <Caption kind="detail" tone="muted">
          {`${Math.round(song.bpm)} · ${keyName(parseKey(song.originalKey), notation)}`}
        </Caption>
        <Badge text={FORMAT_NAMES[song.format]} />
      </View>
    </ListRow>
  );
}

export const SongRow = memo(Row);

const styles = StyleSheet.create({
  // On a tablet the tempo and key stand far from their title.
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1, textAlign: 'left' },
});
