import { countUpTo } from '../../midi/search';
import type { Metrics } from './metrics';
import type { PlacedLine, SheetLayout } from './types';

const dueTickOf = (line: PlacedLine) => line.dueTick;
const topOf = (line: PlacedLine) => line.top;

export const lineAtTick = ({ lines }: SheetLayout, tick: number) =>
  Math.max(0, countUpTo(lines, tick, dueTickOf) - 1);

export const lineAtOffset = ({ lines }: SheetLayout, offset: number) =>
  Math.max(0, countUpTo(lines, offset, topOf) - 1);

/** The same place in the song on another layout of it. */
export function carryOffset(offset: number, from: SheetLayout, to: SheetLayout): number {
  const index = lineAtOffset(from, offset);
  const [before, after] = [from.lines[index], to.lines[index]];
  if (!before || !after) return 0;
  return after.top + (after.height * (offset - before.top)) / before.height;
}

/** How far down the view the current line's top rides, where there is room. */
const RIDE = 1 / 5;
const UPPER_THIRD = 1 / 3;

/** The scroll offset for a tick, in a view of `viewHeight` points. */
export function followOffset(
  layout: SheetLayout,
  tick: number,
  viewHeight: number,
  { linePadding }: Metrics,
): number {
  const index = lineAtTick(layout, tick);
  const line = layout.lines[index];
  if (!line) return 0;

  let at = 0;
  let rowTop = line.top + linePadding;
  while ((line.rowTicks[at + 1] ?? Infinity) <= tick) rowTop += line.rows[at++]!.height;
  const row = line.rows[at]!;
  const endsLine = at === line.rows.length - 1;
  const [nextLine, nextAt] = endsLine ? [layout.lines[index + 1], 0] : [line, at + 1];
  const nextTop = rowTop + row.height + (endsLine ? 2 * linePadding : 0);
  const showsNext = nextTop + (nextLine?.rows[nextAt]?.height ?? 0) - viewHeight;

  let offset = Math.max(line.top - RIDE * viewHeight, rowTop - UPPER_THIRD * viewHeight, showsNext);
  if (offset > rowTop) {
    // Two rows do not fit. The next takes over halfway through the last note of this one.
    const lastNote = Math.max(line.rowTicks[at]!, ...row.cues);
    const handOver = (lastNote + (nextLine?.rowTicks[nextAt] ?? Infinity)) / 2;
    offset = tick < handOver ? rowTop : Math.min(showsNext, nextTop);
  }
  return Math.max(0, Math.round(offset));
}
