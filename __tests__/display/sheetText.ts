import { barMap } from '../../engine/midi/bars';
import { chordOf } from '../../engine/music/chords';
import { parseKey } from '../../engine/music/keys';
import { cellsOf } from '../../engine/sheet/display/barRows';
import { layOut } from '../../engine/sheet/display/layout';
import { metricsOf } from '../../engine/sheet/display/metrics';
import { phrasesOf } from '../../engine/sheet/display/phrases';
import { segmentsOf } from '../../engine/sheet/display/segments';
import { BAR, BEAT } from '../support/midiBuilder';

export const BARS = barMap([], BEAT);

/** From names by tick, such as { 0: 'Am7', 960: 'D/F#' }. */
function marks(names) {
  return Object.entries(names).map(([tick, name]) => {
    const [, root, quality, bass] = /^([A-G][#b]?)(.*?)(?:\/([A-G][#b]?))?$/.exec(name);
    const chord = chordOf(parseKey(root).tonic, quality, bass ? parseKey(bass).tonic : null);
    return { ...chord, tick: Number(tick) };
  });
}

/** A line with a syllable on each beat; "|" parts them. */
export function sung(text, chords = {}, firstTick = 0, endTick = firstTick + 4 * BAR) {
  const syllables = text.split('|').map((each, i) => ({ text: each, tick: firstTick + i * BEAT }));
  const startTick = Math.min(firstTick, ...Object.keys(chords).map(Number));
  return { startTick, endTick, syllables, chords: marks(chords), instrumental: false };
}

export function played(chords, startTick = 0, endTick = startTick + 4 * BAR) {
  return { startTick, endTick, syllables: [], chords: marks(chords), instrumental: true };
}

export function sheetOf(lines, options = {}) {
  const { width = 390, key = 'C', keyOffset = 0, notation = 'intl' } = options;
  const metrics = metricsOf({ lyricSize: 26, chordSize: 22, ...options });
  const layout = layOut(phrasesOf(lines, BARS), { key: parseKey(key), notation }, width, metrics);
  const label = layout.labels.inKey(keyOffset);
  const drawn = row =>
    row.kind === 'words'
      ? { ...row, segments: segmentsOf(row, label, metrics) }
      : { ...row, cells: cellsOf(row, label, metrics) };
  return { lines: layout.lines.map(line => ({ ...line, rows: line.rows.map(drawn) })), metrics };
}

const names = labels => labels.map(label => label.text).join(' ');
const words = runs => runs.map(run => run.text.replace('\u00a0', ' ')).join('');

/** "[G]to-[C]day" for words, with "_" where a gap opens between them; "|G |C" for bars. */
export function rowText(row) {
  if (row.kind === 'bars') {
    return row.cells.map(cell => (cell.barLine ? '|' : '') + names(cell.labels)).join(' ');
  }
  return row.segments
    .map(({ labels, runs, tail, hyphen }) => {
      const chords = labels.length > 0 ? `[${names(labels)}]` : '';
      return (
        chords + words(runs) + (tail.length > 0 ? `_${words(tail)}` : '') + (hyphen ? '-' : '')
      );
    })
    .join('');
}

export const rowsOf = (lines, options) =>
  sheetOf(lines, options).lines.flatMap(line => line.rows.map(rowText));
