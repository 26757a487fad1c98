import { namedChords } from '../chords/named';
import { messagesOf, type Source } from '../source';
import type { Syllable } from '../types';
import { followCursor } from '../words/cursor';
import { namesOnCard } from '../words/titleCard';
import type { Dialect } from './types';

const WORD_BOX = [0x00, 0x20, 0x24, 0x00];
const CHORD = 0x01;
const FIRST_LINE = 0x04;
const LAST_LINE = 0x07;
const NEXT_LINE = 0x08;

/** Without the line feed and the F7 that may close it. */
function textOf(data: number[]): string {
  let raw = '';
  for (const byte of data) if (byte >= 0x20 && byte !== 0xf7) raw += String.fromCharCode(byte);
  return raw;
}

/** Pages of four lines are sent ahead of the singing; a line's time is when it is selected. */
function selectedLines(source: Source): Syllable[] {
  const commands = messagesOf(source, 'sysEx', WORD_BOX);
  const texts = source.decode(
    commands.map(({ data }) => (data[0] === CHORD ? '' : textOf(data.slice(1)))),
  );
  const lines: Syllable[] = [];
  let page: string[] = [];
  let selected = 0;
  commands.forEach(({ tick, data }, i) => {
    const command = data[0] ?? 0;
    if (command === FIRST_LINE) [page, selected] = [[], 0];
    if (command >= FIRST_LINE && command <= LAST_LINE) page[command - FIRST_LINE] = texts[i]!;
    const text = command === NEXT_LINE && page[selected++];
    if (text) lines.push({ tick, text });
  });
  return lines;
}

/** M-Live (Midisoft Word Box): words and chords in SysEx, with the chords about a beat early. */
export const mlive: Dialect = {
  format: 'mlive',

  chords(source) {
    const messages = messagesOf(source, 'sysEx', [...WORD_BOX, CHORD]);
    const marks = namedChords(messages.map(({ tick, data }) => ({ tick, name: textOf(data) })));
    return [{ marks, usualLead: 1 }];
  },

  words: source => [{ voice: followCursor(selectedLines(source), source.midi) }],

  // The first page is a title card.
  names(source) {
    const firstOf = (line: number) =>
      messagesOf(source, 'sysEx', [...WORD_BOX, line])[0]?.data ?? [];
    return namesOnCard(source.decode([FIRST_LINE, FIRST_LINE + 1].map(firstOf).map(textOf)));
  },
};
