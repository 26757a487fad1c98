import { Pressable, StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { usePalette } from '../../controls/palette';
import { useGig, usePlayerView, type PlayerView } from '../../state/gig/GigContext';

const VIEWS: { view: PlayerView; name: string }[] = [
  { view: 'sheet', name: 'Chord Sheet' },
  { view: 'keys', name: 'Falling Keys' },
  { view: 'staff', name: 'Staff' },
];

export function ViewSwitcher({ onSwitch }: { onSwitch(): void }) {
  const gig = useGig();
  const chosen = usePlayerView();
  const palette = usePalette();
  return (
    <View role="tablist" style={styles.row}>
      {VIEWS.map(({ view, name }) => (
        <Pressable
          key={view}
          role="tab"
          aria-label={name}
          aria-selected={view === chosen}
          style={({ pressed }) => [
            styles.tab,
            { borderColor: view === chosen ? palette.accent : palette.surface },
            pressed && { backgroundColor: palette.currentLine },
          ]}
          onPress={() => {
            gig.view.set(view);
            onSwitch();
          }}
        >
          <Caption kind="detail" tone={view === chosen ? 'ink' : 'muted'} numberOfLines={1}>
            {name}
          </Caption>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
  },
});
