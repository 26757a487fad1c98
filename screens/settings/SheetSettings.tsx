import { StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { Choice } from '../../controls/Choice';
import { Section } from '../../controls/Section';
import { SliderField } from '../../controls/Slider';
import { SETTING_RANGES, useSettings, useUpdateSettings } from '../../state/settings';
import { ColorPicker } from './ColorPicker';
import { SheetPreview } from './SheetPreview';
import { withTheme } from './swatches';

const THEMES = [
  { value: 'dark', text: 'Dark' },
  { value: 'light', text: 'Light' },
] as const;

const NOTATIONS = [
  { value: 'intl', text: 'International' },
  { value: 'italian', text: 'Italian' },
] as const;

/** The preview stands under the sliders, which it would push about as it grows, and over the colours. */
export function SheetSettings() {
  const settings = useSettings();
  const update = useUpdateSettings();
  return (
    <>
      <Section label="Theme">
        <Choice
          options={THEMES}
          value={settings.theme}
          onChange={theme => update(withTheme(settings, theme))}
        />
      </Section>
      <Section label="Notation">
        <Choice
          options={NOTATIONS}
          value={settings.notation}
          onChange={notation => update({ notation })}
        />
      </Section>
      <View style={styles.group}>
        <SliderField
          label="Lyric size"
          value={settings.lyricSize}
          {...SETTING_RANGES.lyricSize}
          onChange={lyricSize => update({ lyricSize })}
        />
        <SliderField
          label="Chord size"
          value={settings.chordSize}
          {...SETTING_RANGES.chordSize}
          onChange={chordSize => update({ chordSize })}
        />
        <SheetPreview />
      </View>
      <Section label="Colours">
        <ColorPicker />
      </Section>
      <View style={styles.group}>
        <SliderField
          label="Sheet delay"
          value={settings.sheetDelayMs}
          {...SETTING_RANGES.sheetDelayMs}
          step={10}
          unit=" ms"
          onChange={sheetDelayMs => update({ sheetDelayMs })}
        />
        <Caption kind="detail" tone="muted" style={styles.hint}>
          Raise it if the words light up before you hear them, as over Bluetooth.
        </Caption>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { marginTop: 20 }, hint: { marginHorizontal: 4 } });
