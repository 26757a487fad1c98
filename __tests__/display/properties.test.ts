import fc from 'fast-check';
import { chordName, chordOf } from '../../engine/music/chords';
import { parseKey } from '../../engine/music/keys';
import { attachChords } from '../../engine/sheet/attach';
import { followOffset } from '../../engine/sheet/display/scroll';
import { lyricEms } from '../../engine/sheet/display/textWidth';
import { BAR } from '../support/midiBuilder';
import { sheetOf } from './sheetText';

const LINE_TICKS = 4 * BAR;
const ticks = (minLength, maxLength) =>
  fc.uniqueArray(fc.nat(63), { minLength, maxLength }).map(all => all.sort((a, b) => a - b));
const texts = fc.constantFrom(
  ...['a', 'I ', ' you', 'won', 'der', 'ful ', 'più ', 'oh, ', 'twen-', ' ', '夜', 'の', 'Жи'],
  ...['a whole line in one event ', 'Mmmmmmmmmmmmmmmmmm'],
);
const chords = fc
  .tuple(fc.nat(11), fc.constantFrom('', 'm', '7', 'm7b5', 'm(maj9)'), fc.option(fc.nat(11)))
  .map(parts => chordOf(...parts));
const timed = (steps, items) =>
  steps.chain(all =>
    fc.tuple(...all.map(step => items.map(item => ({ ...item, tick: 120 * step })))),
  );

const songs = fc
  .array(
    fc.record({
      syllables: timed(
        ticks(0, 12),
        texts.map(text => ({ text })),
      ),
      chords: timed(ticks(1, 10), chords),
    }),
    { minLength: 1, maxLength: 4 },
  )
  .map(lines =>
    lines.map((line, i) => {
      const later = item => ({ ...item, tick: item.tick + i * LINE_TICKS });
      return {
        startTick: i * LINE_TICKS,
        endTick: (i + 1) * LINE_TICKS,
        syllables: line.syllables.map(later),
        chords: line.chords.map(later),
        instrumental: line.syllables.length === 0,
      };
    }),
  );

const views = fc.record({
  width: fc.integer({ min: 320, max: 1200 }),
  lyricSize: fc.integer({ min: 16, max: 96 }),
  chordSize: fc.integer({ min: 12, max: 72 }),
  keyOffset: fc.integer({ min: -24, max: 24 }),
  notation: fc.constantFrom('intl', 'italian'),
});

function forEverySheet(check) {
  const property = fc.property(songs, views, (song, view) => {
    const sheet = sheetOf(song, view);
    song.forEach((line, i) => check({ line, rows: sheet.lines[i].rows, view, sheet, index: i }));
  });
  fc.assert(property, { seed: 4, numRuns: 400 });
}

const letters = parts => parts.map(part => part.text.replace(/\s/g, '')).join('');
const runsOf = segment => [...segment.runs, ...segment.tail];
const labelsOf = row => (row.segments ?? row.cells).flatMap(each => each.labels);
const segmentsOf = rows => rows.flatMap(row => row.segments ?? []);

test('every letter and every chord is shown once, in order', () => {
  forEverySheet(({ line, rows, view }) => {
    expect(letters(segmentsOf(rows).flatMap(runsOf))).toBe(letters(line.syllables));
    const shown = rows.flatMap(labelsOf).filter(label => !label.repeat);
    expect(shown.map(label => label.text)).toEqual(
      line.chords.map(chord => chordName(chord, parseKey('C'), view.keyOffset, view.notation)),
    );
  });
});

test('the first chord on a syllable opens the segment that its first letter opens', () => {
  forEverySheet(({ line, rows }) => {
    const lettersBefore = new Map();
    let count = 0;
    for (const segment of segmentsOf(rows)) {
      if (segment.runs.length > 0) lettersBefore.set(segment.labels[0]?.tick, count);
      count += letters(runsOf(segment)).length;
    }
    attachChords(line).bySyllable.forEach(([first], i) => {
      if (!first || line.syllables[i].text.trim() === '') return;
      expect(lettersBefore.get(first.tick)).toBe(letters(line.syllables.slice(0, i)).length);
    });
  });
});

test('no row is wider than the sheet', () => {
  forEverySheet(({ rows, view, sheet: { metrics } }) => {
    const room = view.width - 2 * metrics.margin + 0.01;
    for (const row of rows) {
      let edge = 0;
      for (const { labels, hyphen, ...segment } of row.segments ?? []) {
        const text = runsOf(segment).map(run => run.text.replace('\u00a0', ' '));
        const words = lyricEms(text.join('') + (hyphen ? '-' : '')) * view.lyricSize;
        const names = labels.reduce((total, label) => total + label.width + metrics.chordGap, 0);
        expect(edge + Math.max(words, names - metrics.chordGap)).toBeLessThan(room);
        edge += Math.max(words, names);
      }
      for (const cell of row.cells ?? []) {
        let labelEnd = 0;
        for (const label of cell.labels) {
          expect(label.left).toBeGreaterThan(labelEnd);
          labelEnd = label.left + label.width;
        }
        expect(labelEnd).toBeLessThan(cell.width);
        expect((edge += cell.width)).toBeLessThan(room);
      }
    }
  });
});

test('a row is in the upper third when it starts, and the sheet never scrolls back', () => {
  forEverySheet(({ rows, sheet, index }) => {
    for (const viewHeight of [230, 700]) {
      let top = sheet.lines[index].top + sheet.metrics.linePadding;
      let before = 0;
      rows.forEach((row, i) => {
        const tick = sheet.lines[index].rowTicks[i];
        const offset = followOffset(sheet, tick, viewHeight, sheet.metrics);
        expect(offset).toBeGreaterThanOrEqual(before);
        expect(top - offset).toBeGreaterThanOrEqual(0);
        expect(top - offset).toBeLessThanOrEqual(viewHeight / 3 + 1);
        before = offset;
        top += row.height;
      });
    }
  });
});
