import { positionFinder } from '../../engine/sheet/display/position';
import { carryOffset, followOffset, lineAtOffset } from '../../engine/sheet/display/scroll';
import { BAR, BEAT } from '../support/midiBuilder';
import { sheetOf, sung } from './sheetText';

const SONG = Array.from({ length: 20 }, (_, i) =>
  sung('one |two |three |four', { [i * BAR]: i % 2 ? 'C' : 'G' }, i * BAR, (i + 1) * BAR),
);

describe('the position', () => {
  const at = positionFinder([sung('a |b', {}, 100, 1000), sung('c', {}, 5000)]);

  test.each([
    [0, { line: 0, sung: 0, nextTick: 100 }],
    [100, { line: 0, sung: 1, nextTick: 580 }],
    [999, { line: 0, sung: 2, nextTick: 1000 }],
    [1000, { line: 1, sung: 0, nextTick: 5000 }],
    [1e6, { line: 1, sung: 1, nextTick: Infinity }],
  ])('at tick %d', (tick, position) => expect(at(tick)).toEqual(position));

  test('in a sheet with no lines never changes', () => {
    expect(positionFinder([])(0)).toEqual({ line: 0, sung: 0, nextTick: Infinity });
  });
});

describe('scrolling', () => {
  test('rests while a line is sung, with the line a fifth of the way down', () => {
    const sheet = sheetOf(SONG);
    const offsets = [0, 3].map(n => followOffset(sheet, 10 * BAR + n * BEAT, 500, sheet.metrics));
    expect(offsets).toEqual([sheet.lines[10].top - 100, sheet.lines[10].top - 100]);
  });

  test('rides higher where that brings the next line into view', () => {
    const sheet = sheetOf(SONG);
    const next = sheet.lines[11];
    const bottom = next.top + next.height - sheet.metrics.linePadding;
    expect(followOffset(sheet, 10 * BAR, 150, sheet.metrics)).toBe(bottom - 150);
  });

  test('goes through a line taller than the view, showing each row before it is due', () => {
    const sheet = sheetOf(SONG, { width: 320, lyricSize: 96, chordSize: 72 });
    const { top, rows } = sheet.lines[10];
    expect(rows).toHaveLength(4);
    let rowTop = top + sheet.metrics.linePadding;
    for (const row of rows) {
      for (const tick of [row.cues[0] - BEAT / 4, row.cues[0]]) {
        const offset = followOffset(sheet, tick, 230, sheet.metrics);
        expect(rowTop).toBeGreaterThanOrEqual(offset);
        expect(rowTop + row.height).toBeLessThanOrEqual(offset + 230);
      }
      rowTop += row.height;
    }
  });

  test('carries a place over to another layout', () => {
    const [small, large] = [sheetOf(SONG), sheetOf(SONG, { lyricSize: 80 })];
    expect(lineAtOffset(large, carryOffset(small.lines[7].top + 20, small, large))).toBe(7);
  });
});
