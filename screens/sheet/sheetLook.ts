import { useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { FONTS } from '../../controls/typeScale';
import { metricsOf, type Metrics } from '../../engine/sheet/display/metrics';
import { useSettings } from '../../state/settings';
import { sheetColors, type SheetPalette } from './sheetColors';

export interface SheetLook {
  metrics: Metrics;
  colors: SheetPalette;
  lyricText: TextStyle;
  chordText: TextStyle;
}

// A ligature would join two syllables, and come apart when one of them changes colour.
const PLAIN: TextStyle = {
  fontVariant: ['no-common-ligatures'],
  includeFontPadding: false,
  userSelect: 'none',
};

export function useSheetLook(): SheetLook {
  const { lyricSize, chordSize, theme, colors: picked } = useSettings();
  const metrics = useMemo(() => metricsOf({ lyricSize, chordSize }), [lyricSize, chordSize]);
  return useMemo(
    () => ({
      metrics,
      colors: sheetColors(theme, picked),
      lyricText: {
        ...PLAIN,
        fontFamily: FONTS.regular,
        fontSize: metrics.lyricSize,
        lineHeight: metrics.lyricHeight,
      },
      chordText: { ...PLAIN, fontFamily: FONTS.bold, lineHeight: metrics.chordTextHeight },
    }),
    [metrics, theme, picked],
  );
}
