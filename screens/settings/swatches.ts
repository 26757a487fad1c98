import type { Settings, SheetColors } from '../../state/settings';

/** A colour with a shade for each theme, so that any choice can be read on either page. */
export type Swatch = { name: string } & Record<Settings['theme'], string>;

const INKS: Swatch[] = [
  { name: 'Plain', dark: '#ffffff', light: '#000000' },
  { name: 'Grey', dark: '#b8b8b8', light: '#505050' },
  { name: 'Yellow', dark: '#ffee58', light: '#615a00' },
  { name: 'Orange', dark: '#ffab40', light: '#994000' },
  { name: 'Red', dark: '#ff8a80', light: '#b01818' },
  { name: 'Pink', dark: '#ff94d0', light: '#a8146a' },
  { name: 'Violet', dark: '#c9a8ff', light: '#6a2fb8' },
  { name: 'Blue', dark: '#82b8ff', light: '#1250b5' },
  { name: 'Cyan', dark: '#40e8ff', light: '#006272' },
  { name: 'Green', dark: '#69e07c', light: '#17661f' },
  { name: 'Lime', dark: '#c6ff4d', light: '#456100' },
];

const BANDS: Swatch[] = [
  { name: 'Grey', dark: '#303030', light: '#e6e6e6' },
  { name: 'Slate', dark: '#243240', light: '#dfe7f0' },
  { name: 'Yellow', dark: '#383200', light: '#fff6b0' },
  { name: 'Orange', dark: '#4a2800', light: '#ffe4c4' },
  { name: 'Red', dark: '#5a1414', light: '#ffe0de' },
  { name: 'Pink', dark: '#54143c', light: '#ffe0f1' },
  { name: 'Violet', dark: '#3a2068', light: '#ede2ff' },
  { name: 'Blue', dark: '#102e68', light: '#dbe9ff' },
  { name: 'Cyan', dark: '#003844', light: '#ccf5fc' },
  { name: 'Green', dark: '#103a16', light: '#d6f5d8' },
  { name: 'Lime', dark: '#283800', light: '#eaf9c0' },
];

export const COLOR_PARTS: { part: keyof SheetColors; text: string; swatches: Swatch[] }[] = [
  { part: 'sung', text: 'Sung', swatches: INKS },
  { part: 'unsung', text: 'Unsung', swatches: INKS },
  { part: 'chord', text: 'Chords', swatches: INKS },
  { part: 'highlight', text: 'Highlight', swatches: BANDS },
];

/** The change to another theme, in which each picked colour takes that theme's shade. */
export function withTheme(settings: Settings, theme: Settings['theme']): Partial<Settings> {
  const colors = { ...settings.colors };
  for (const { part, swatches } of COLOR_PARTS) {
    const picked = swatches.find(swatch => swatch[settings.theme] === colors[part]);
    if (picked) colors[part] = picked[theme];
  }
  return { theme, colors };
}
