import type { BarMap } from '../../engine/midi/types';
import { chordName } from '../../engine/music/chords';
import { parseKey } from '../../engine/music/keys';
import { attachChords } from '../../engine/sheet/attach';
import type { ChordMark, Line, ParsedSong, SongFacts } from '../../engine/sheet/types';

type NameChords = (chords: ChordMark[]) => string;

/** A song's sheet for a terminal: chords over words, and bars where nothing is sung. */
export function sheetAsText({ facts, lines }: ParsedSong, bars: BarMap): string {
  const key = parseKey(facts.originalKey);
  const names: NameChords = chords => chords.map(c => chordName(c, key, 0, 'intl')).join(' ');
  const body = lines.map(line =>
    line.instrumental ? barRow(line, bars, names) : sungRows(line, names),
  );
  return [
    ...heading(facts),
    '',
    ...(body.length > 0 ? body : ['No lyrics or chords in this file']),
  ].join('\n');
}

function heading({ title, artist, format, originalKey, bpm, durationMs, warning }: SongFacts) {
  const seconds = Math.round(durationMs / 1000);
  const length = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return [
    artist ? `${title} - ${artist}` : title,
    `${format}, key of ${originalKey}, ${bpm} BPM, ${length}`,
    ...(warning ? [`Warning: ${warning}`] : []),
  ];
}

function barRow({ startTick, endTick, chords }: Line, bars: BarMap, names: NameChords): string {
  const first = bars.barAt(startTick);
  const last = Math.max(bars.barAt(endTick) - 1, bars.barAt(chords.at(-1)?.tick ?? startTick));
  const cells = Array.from({ length: last - first + 1 }, (_, i) =>
    names(chords.filter(({ tick }) => bars.barAt(tick) === first + i)),
  );
  return `| ${cells.map(cell => cell || '%').join(' | ')} |`;
}

function sungRows(line: Line, names: NameChords): string {
  const { leadIn, bySyllable } = attachChords(line);
  let above = leadIn.length > 0 ? `${names(leadIn)} ` : '';
  let words = ' '.repeat(above.length);
  line.syllables.forEach(({ text }, i) => {
    const label = names(bySyllable[i]!);
    if (label) {
      // The words wait for the chord before, with a dash where that stretches a word.
      words = words.padEnd(above.length, /\S$/.test(words) ? '-' : ' ');
      above = `${above.padEnd(words.length)}${label} `;
    }
    words += text;
  });
  return above ? `${above.trimEnd()}\n${words}` : words;
}
