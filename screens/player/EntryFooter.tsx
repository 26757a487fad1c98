import { StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { usePalette } from '../../controls/palette';
import { useCurrent } from '../../state/gig/GigContext';
import { useIsPlaying } from '../../state/player';

/** The entry's note and the next title. A long note gives way to the sheet once the song plays. */
export function EntryFooter() {
  const palette = usePalette();
  const isPlaying = useIsPlaying();
  const entry = useCurrent(current => current.entry);
  const next = useCurrent(current => current.next);
  const note = useCurrent(current => current.settings.note);
  if (!entry) return null;
  return (
    <View style={[styles.footer, { borderColor: palette.surface }]}>
      <Caption kind="detail" numberOfLines={isPlaying ? 1 : 4} style={styles.note}>
        {note}
      </Caption>
      <Caption kind="detail" tone="muted" numberOfLines={1} style={styles.next}>
        {next ? `Next: ${next.title}` : 'Last song'}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderTopWidth: 1,
  },
  note: { flex: 1 },
  next: { maxWidth: '50%' },
});
