import { countUpTo, tickOf } from '../engine/midi/search';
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

/** The words at a tick. Through an intro or a solo, the line to come waits unsung. */
export function audienceFrame(lines: readonly Line[], tick: number): AudienceFrame {
  const at = Math.max(0, countUpTo(lines, tick, line => line.startTick) - 1);
  const [current, next] = lines.slice(at).filter(line => line.syllables.length > 0);
  if (!current) return BLANK_FRAME;
  const sung = countUpTo(current.syllables, tick, tickOf);
  return {
    ...BLANK_FRAME,
    sung: textOf(current.syllables.slice(0, sung)),
    unsung: textOf(current.syllables.slice(sung)),
    next: textOf(next?.syllables ?? []),
  };
}
