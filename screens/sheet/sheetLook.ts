import { useMemo } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { FONTS } from '../../controls/typeScale';
import { metricsOf, type Metrics } from '../../engine/sheet/display/metrics';
import { useSettings } from '../../state/settings';
import { sheetColors, type SheetPalette } from './sheetColors';

// A ligature would join two syllables, and come apart when one of them changes colour.
const PLAIN: TextStyle = {
  // Phones have no such switch.
  fontVariant: Platform.select({ web: ['no-common-ligatures'] }),
  includeFontPadding: false,
  userSelect: 'none',
};

function stylesOf(metrics: Metrics, colors: SheetPalette) {
  return StyleSheet.create({
    lyric: {
      ...PLAIN,
      fontFamily: FONTS.regular,
      fontSize: metrics.lyricSize,
      lineHeight: metrics.lyricHeight,
    },
    sung: { color: colors.sung },
    unsung: { color: colors.unsung },
    chord: {
      ...PLAIN,
      fontFamily: FONTS.bold,
      fontSize: metrics.chordSize,
      lineHeight: metrics.chordTextHeight,
      color: colors.chord,
      borderColor: colors.chord,
      borderBottomWidth: metrics.underline,
    },
    repeatedChord: { color: colors.faint, borderColor: colors.faint },
    silentChord: { borderColor: 'transparent' },
    chordRightwards: { alignSelf: 'flex-start', marginRight: metrics.chordGap },
    chordLeftwards: { alignSelf: 'flex-end', marginLeft: metrics.chordGap },
    barLine: {
      width: metrics.barLine,
      marginVertical: metrics.barPadding,
      backgroundColor: colors.faint,
    },
    litBar: {
      position: 'absolute',
      top: -2,
      bottom: -2,
      left: -1,
      right: -2,
      borderWidth: 3,
      borderRadius: 4,
      borderColor: colors.sung,
    },
  });
}

export interface SheetLook {
  metrics: Metrics;
  colors: SheetPalette;
  styles: ReturnType<typeof stylesOf>;
}

export function useSheetLook(): SheetLook {
  const { lyricSize, chordSize, theme, colors: picked } = useSettings();
  const metrics = useMemo(() => metricsOf({ lyricSize, chordSize }), [lyricSize, chordSize]);
  return useMemo(() => {
    const colors = sheetColors(theme, picked);
    return { metrics, colors, styles: stylesOf(metrics, colors) };
  }, [metrics, theme, picked]);
}
