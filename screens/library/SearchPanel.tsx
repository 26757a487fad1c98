import { useState } from 'react';
import { Pressable, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { Button, ButtonRow } from '../../controls/Button';
import { Icon } from '../../controls/Icon';
import { usePalette } from '../../controls/palette';
import { MAX_FONT_SCALE, TYPE_SCALE } from '../../controls/typeScale';
import { useLibrary, useSongQuery } from '../../state/library';
import { useRootNavigation } from '../routes';
import { ScanBar } from '../sources/ScanBar';
import { SORT_NAMES, SortMenu } from './SortMenu';

const WIDTH_FOR_ICONS = 360;
const PROMPT = 'Search title or artist';

export function SearchPanel() {
  const palette = usePalette();
  const navigation = useRootNavigation();
  const { list } = useLibrary();
  const { text, by, descending } = useSongQuery();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < WIDTH_FOR_ICONS * fontScale;
  const [sorting, setSorting] = useState(false);
  return (
    <View style={styles.panel}>
      <View style={styles.search}>
        <Icon name="magnify" />
        <TextInput
          aria-label={PROMPT}
          placeholder={PROMPT}
          placeholderTextColor={palette.muted}
          value={text}
          onChangeText={typed => list.ask({ text: typed })}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[TYPE_SCALE.body, styles.input, { color: palette.ink }]}
        />
        {text !== '' && (
          <Pressable
            role="button"
            aria-label="Clear search"
            onPress={() => list.ask({ text: '' })}
            style={({ pressed }) => [styles.clear, pressed && { opacity: 0.5 }]}
          >
            <Icon name="close" />
          </Pressable>
        )}
      </View>
      <ButtonRow>
        <Button
          icon={narrow ? undefined : 'sort'}
          text={SORT_NAMES[by]}
          label={`Sort by ${SORT_NAMES[by]}`}
          style={styles.sort}
          onPress={() => setSorting(true)}
        />
        <Button
          icon={descending ? 'sort-descending' : 'sort-ascending'}
          label="Descending"
          on={descending}
          onPress={() => list.ask({ descending: !descending })}
        />
        <Button
          icon={narrow ? undefined : 'plus'}
          text="Add sources"
          style={styles.wide}
          onPress={() => navigation.navigate('Sources')}
        />
      </ButtonRow>
      <ScanBar />
      {sorting && <SortMenu onClose={() => setSorting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 4 },
  search: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, gap: 4 },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: 4 },
  clear: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  sort: { flexGrow: 1 },
  wide: { flexGrow: 1, flexShrink: 1 },
});
