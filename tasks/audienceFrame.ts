import { positionFinder } from '../engine/sheet/display/position';
import type { Line, Syllable } from '../engine/sheet/types';
import type { AudienceFrame } from '../platform/display';

/** The audience's screen is dark in every theme. */
export const BLANK_FRAME: AudienceFrame = {
  sung: '',
  unsung: '',
  next: '',
  sungColor: '#7fd1d3',
  unsungColor: '#ffffff',
  nextColor: '#a0a0a0',
  backgroundColor: '#000000',
};

const textOf = (syllables: Syllable[]) => syllables.map(syllable => syllable.text).join('');

/** Gives the words at any tick. Through an intro or a solo, the line to come waits unsung. */
export function frameFinder(lines: readonly Line[]): (tick: number) => AudienceFrame {
  const positionAt = positionFinder(lines);
  return tick => {
    const { line, sung } = positionAt(tick);
    const [current, next] = lines.slice(line).filter(({ syllables }) => syllables.length > 0);
    if (!current) return BLANK_FRAME;
    return {
      ...BLANK_FRAME,
      sung: textOf(current.syllables.slice(0, sung)),
      unsung: textOf(current.syllables.slice(sung)),
      next: textOf(next?.syllables ?? []),
    };
  };
}
