/// <reference lib="dom" />
import type { Page } from '@playwright/test';
import { attachChords } from '../../engine/sheet/attach';
import type { Line } from '../../engine/sheet/types';

interface Box {
  kind: string;
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Scrolls through the sheet as a reader would, and gives the boxes of each line's texts. */
function drawnLines(page: Page): Promise<{ width: number; lines: Box[][] }> {
  return page.getByTestId('chord-sheet').evaluate(async (sheet, lineSelector) => {
    const found = new Map<number, Box[]>();
    const range = document.createRange();
    for (let offset = 0, done = false; !done; offset += sheet.clientHeight) {
      // The second nudge outlasts the scroll view's throttle.
      for (const nudge of [1, 0, 0]) {
        sheet.dispatchEvent(new WheelEvent('wheel', { bubbles: true }));
        sheet.scrollTop = offset + nudge;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      }
      const view = sheet.getBoundingClientRect();
      for (const line of Array.from(sheet.querySelectorAll<HTMLElement>(lineSelector))) {
        const texts = Array.from(line.querySelectorAll<HTMLElement>('[data-testid]'));
        const boxes = texts
          .filter(text => text.childElementCount === 0 && text.textContent)
          .map(text => {
            range.selectNodeContents(text);
            const { left, right } = range.getBoundingClientRect();
            const { top, bottom } = text.getBoundingClientRect();
            return {
              kind: text.dataset.testid!,
              text: text.textContent!.trim(),
              left: left - view.left,
              right: right - view.left,
              top: top - view.top + sheet.scrollTop,
              bottom: bottom - view.top + sheet.scrollTop,
            };
          });
        found.set(line.offsetTop, boxes);
      }
      done = offset + sheet.clientHeight >= sheet.scrollHeight;
    }
    const inOrder = [...found].sort(([a], [b]) => a - b);
    return { width: sheet.clientWidth, lines: inOrder.map(([, boxes]) => boxes) };
  }, '[data-testid$="-line"]');
}

export interface SheetMeasure {
  /** For the first chord on each syllable, how far from that syllable's edge it starts. */
  misalignments: number[];
  /** Texts that overlap, are cut off, are missing or stand over the wrong row. */
  faults: string[];
}

/** Holds the sheet on the screen against the lines that the file gives. */
export async function measureSheet(page: Page, lines: Line[]): Promise<SheetMeasure> {
  const drawn = await drawnLines(page);
  const measure: SheetMeasure = { misalignments: [], faults: [] };
  if (drawn.lines.length !== lines.length) {
    return { ...measure, faults: [`${drawn.lines.length} of ${lines.length} lines are drawn`] };
  }
  lines.forEach((line, i) => {
    const boxes = drawn.lines[i]!;
    const fault = (what: string) => measure.faults.push(`line ${i + 1}: ${what}`);
    boxes.forEach((box, j) => {
      if (box.left < 0 || box.right > drawn.width) fault(`"${box.text}" is cut off`);
      const other = [...boxes.slice(j + 1), ...(drawn.lines[i + 1] ?? [])].find(b => meet(box, b));
      if (other) fault(`"${box.text}" overlaps "${other.text}"`);
    });
    measure.misalignments.push(...misalignments(line, boxes, fault));
  });
  return measure;
}

/** Neighbours may share an edge, to within rounding. */
const meet = (a: Box, b: Box) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1.01 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1.01;

const lettersOf = (parts: { text: string }[]) =>
  parts.map(part => part.text.replace(/\s/g, '')).join('');

function misalignments(line: Line, boxes: Box[], fault: (what: string) => void): number[] {
  const chords = boxes.filter(box => box.kind === 'chord');
  const syllables = boxes.filter(box => box.kind === 'syllable');
  if (chords.length !== line.chords.length || lettersOf(syllables) !== lettersOf(line.syllables)) {
    fault('its words or chords are not all drawn');
    return [];
  }
  const startingAt = new Map(syllables.map((box, i) => [lettersOf(syllables.slice(0, i)), box]));
  const edge = /\p{Script=Hebrew}|\p{Script=Arabic}/u.test(lettersOf(syllables)) ? 'right' : 'left';
  return attachChords(line).bySyllable.flatMap(([first], i) => {
    if (!first || line.syllables[i]!.text.trim() === '') return [];
    const chord = chords[line.chords.indexOf(first)]!;
    const syllable = startingAt.get(lettersOf(line.syllables.slice(0, i)))!;
    const gap = syllable.top - chord.bottom;
    if (gap < -1 || gap > 8) fault(`${chord.text} is not just above "${syllable.text}"`);
    return Math.abs(chord[edge] - syllable[edge]);
  });
}
