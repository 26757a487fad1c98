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

function commandsOf({ midi }: Source) {
  return messagesOf(midi, 'sysEx', WORD_BOX).map(({ tick, data: [command = 0, ...rest] }) => {
    const text = rest.filter(byte => byte >= 0x20 && byte !== 0xf7);
    return { tick, command, raw: text.map(byte => String.fromCharCode(byte)).join('') };
  });
}

/** Pages of four lines are sent ahead of the singing; a line's time is when it is selected. */
function selectedLines(source: Source): Syllable[] {
  const commands = commandsOf(source).filter(({ command }) => command !== CHORD);
  const texts = source.decode(commands.map(({ raw }) => raw));
  const lines: Syllable[] = [];
  let page: string[] = [];
  let selected = 0;
  commands.forEach(({ tick, command }, i) => {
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
    const events = commandsOf(source).filter(({ command }) => command === CHORD);
    const marks = namedChords(events.map(({ tick, raw }) => ({ tick, name: raw })));
    return [{ marks, usualLead: 1 }];
  },

  voices: source => [followCursor(selectedLines(source), source.midi)],

  names: source => namesOnCard(selectedLines(source).map(line => line.text)),
};
