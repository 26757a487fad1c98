import { byTick, countUpTo, tickOf } from '../../midi/search';
import type { MidiSong } from '../../midi/types';
import type { Voice } from '../dialects/types';
import { countOf, shareOf, sumOf } from '../stats';
import type { Syllable } from '../types';
import { isEnglish, syllableStarts } from './syllabify';

const CURSOR_CONTROLLER = 31;
const END_OF_PAGE = 127;

/** The cursor's moves along one line: from `tick` on, `lit` characters have been sung. */
type Sweep = { tick: number; lit: number }[];

const widthOf = (text: string) => text.replace(/ /g, '').length;
const endOf = (sweep: Sweep) => sweep[sweep.length - 1]?.lit ?? 0;

/** Times whole lines by controller 31 on channel 1. Lines that it does not cover stay whole. */
export function followCursor(shown: Syllable[], midi: MidiSong): Voice {
  const lines = shown.filter(line => line.text.trim() !== '');
  const sweeps = lines.length > 0 ? sweepsByLine(lines, midi) : [];
  const isUsed = shareOf(sweeps, sweep => sweep.length > 0) > 0.3;
  if (!isUsed) return lines.map(({ tick, text }) => ({ tick, text: `${text}\n` }));

  // M-Live counts characters without the spaces. Other makers' values only roughly fit the line.
  const swept = countOf(sweeps, sweep => sweep.length > 0);
  const fits = (sweep: Sweep, i: number) => [0, 1].includes(endOf(sweep) - widthOf(lines[i]!.text));
  const isExact = countOf(sweeps, fits) > swept / 2;
  const movesByLetter = sumOf(sweeps, endOf) < 1.6 * sumOf(sweeps, sweep => sweep.length);
  const english = isEnglish(lines.map(line => line.text).join(' '));

  // What is shown before the cursor first moves is the title card.
  const firstSung = sweeps.findIndex(sweep => sweep.length > 0);
  return lines.flatMap((line, i) => {
    if (i < firstSung) return [];
    const text = line.text.trim();
    const ticks = characterTicks({ tick: line.tick, text }, sweeps[i]!, isExact);
    const starts =
      movesByLetter || !isExact
        ? syllableStarts(text, english)
        : ticks.flatMap((tick, at) => (tick === ticks[at - 1] ? [] : at));
    return starts.map((start, n) => ({
      tick: ticks[start]!,
      text: text.slice(start, starts[n + 1]) + (n === starts.length - 1 ? '\n' : ''),
    }));
  });
}

function characterTicks({ tick, text }: Syllable, sweep: Sweep, isExact: boolean): number[] {
  const scale = isExact ? 1 : endOf(sweep) / widthOf(text);
  let seen = 0;
  let move = 0;
  return text.split('').map(character => {
    if (character !== ' ') seen++;
    while (move < sweep.length - 1 && sweep[move]!.lit <= (seen - 1) * scale) move++;
    return sweep[move]?.tick ?? tick;
  });
}

/** A sweep belongs to the line on show when it starts, though its end may come after the next. */
function sweepsByLine(lines: Syllable[], midi: MidiSong): Sweep[] {
  const sweeps = lines.map((): Sweep => []);
  let sweep: Sweep = [];
  for (const move of cursorMoves(midi)) {
    if (move.lit === 0 || move.lit === END_OF_PAGE) {
      sweep = [];
      continue;
    }
    const line = countUpTo(lines, move.tick, tickOf) - 1;
    const isLineFree = sweeps[line]?.length === 0;
    if (move.lit < endOf(sweep) && isLineFree) sweep = [];
    if (sweep.length === 0 && isLineFree) sweeps[line] = sweep;
    if (move.lit > endOf(sweep)) sweep.push(move);
  }
  return sweeps;
}

function cursorMoves({ annotations }: MidiSong): Sweep {
  const moves: Sweep = [];
  for (const track of annotations) {
    for (let i = 0; i < track.length; i++) {
      const event = track[i]!;
      if (event.type !== 'controller' || event.controllerType !== CURSOR_CONTROLLER) continue;
      if (event.channel === 0) moves.push({ tick: event.tick, lit: event.value });
    }
  }
  return moves.sort(byTick);
}
