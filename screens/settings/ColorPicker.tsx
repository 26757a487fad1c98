import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '../../controls/Button';
import { Choice } from '../../controls/Choice';
import { usePalette } from '../../controls/palette';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { sheetColors } from '../sheet/sheetColors';
import { COLOR_PARTS } from './swatches';

const PARTS = COLOR_PARTS.map(value => ({ value, text: value.text }));

/** One set of swatches serves all four colours, so that the preview above stays in view. */
export function ColorPicker() {
  const palette = usePalette();
  const { theme, colors } = useSettings();
  const update = useUpdateSettings();
  const [chosen, choose] = useState(COLOR_PARTS[0]!);
  const { part, text, swatches } = chosen;

  function pick(color: string | undefined) {
    const picked = { ...colors, [part]: color };
    if (color === undefined) delete picked[part];
    void update({ colors: picked });
  }

  const choices = [
    { name: 'Theme', color: undefined },
    ...swatches.map(swatch => ({ name: swatch.name, color: swatch[theme] })),
  ];
  return (
    <>
      <Choice options={PARTS.slice(0, 2)} value={chosen} onChange={choose} />
      <Choice options={PARTS.slice(2)} value={chosen} onChange={choose} />
      <View role="radiogroup" aria-label={`${text} colour`} style={styles.swatches}>
        {choices.map(({ name, color }) => {
          const checked = color === colors[part];
          const backgroundColor = color ?? sheetColors(theme, {})[part];
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={checked}
              onPress={() => pick(color)}
              style={({ pressed }) => [
                styles.swatch,
                { borderColor: checked || pressed ? palette.active : 'transparent' },
              ]}
            >
              <View style={[styles.paint, { backgroundColor, borderColor: palette.muted }]} />
            </Pressable>
          );
        })}
      </View>
      <Button
        text="Use the theme’s colours"
        disabled={Object.keys(colors).length === 0}
        onPress={() => update({ colors: {} })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', margin: 4 },
  swatch: { width: '16.6%', height: 48, padding: 3, borderWidth: 2, borderRadius: 4 },
  paint: { flex: 1, borderWidth: 1, borderRadius: 2 },
});
