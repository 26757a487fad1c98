import { lyricEms } from './textWidth';

export interface SheetSizes {
  lyricSize: number;
  chordSize: number;
}

/** Every distance on the sheet, in points. The layout plans by them and the screen draws by them. */
export function metricsOf({ lyricSize, chordSize }: SheetSizes) {
  const underline = Math.max(2, Math.round(chordSize / 14));
  const chordTextHeight = Math.ceil(1.2 * chordSize);
  return {
    lyricSize,
    chordSize,
    margin: 12,
    linePadding: Math.round(2 + lyricSize / 6),
    lyricHeight: Math.ceil(1.25 * lyricSize),
    chordTextHeight,
    underline,
    chordHeight: chordTextHeight + underline,
    /** Over chords that stand between two rows of words, so that they read with the lower. */
    rowGap: Math.round(lyricSize / 5),
    chordGap: Math.ceil(0.4 * chordSize),
    space: lyricEms(' ') * lyricSize,
    hyphen: lyricEms('-') * lyricSize,
    barLine: 2,
    barInset: 5 + Math.round(chordSize / 8),
    barPadding: Math.round(chordSize / 6),
  };
}

export type Metrics = ReturnType<typeof metricsOf>;
