import { PALETTES } from '../../controls/palette';
import type { Settings, SheetColors } from '../../state/settings';

export interface SheetPalette extends SheetColors {
  /** Bar lines and repeated chords. */
  faint: string;
  /** As dim as lines that are over can be while the theme's colours keep a contrast of 4.5. */
  pastOpacity: number;
}

/** The theme's colours, except those that the user picked. */
export function sheetColors(theme: Settings['theme'], picked: Settings['colors']): SheetPalette {
  const palette = PALETTES[theme];
  return {
    sung: palette.sung,
    unsung: palette.ink,
    chord: palette.warning,
    highlight: palette.currentLine,
    faint: palette.muted,
    pastOpacity: theme === 'dark' ? 0.75 : 0.85,
    ...picked,
  };
}
