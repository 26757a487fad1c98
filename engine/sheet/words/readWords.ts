import type { MidiSong } from '../../midi/types';
import type { Names, Voice } from '../dialects/types';
import type { ChordMark, Syllable } from '../types';
import { breakLine } from './breakLines';
import { chooseVoice } from './choose';
import { liftChords } from './inlineChords';
import { findMelody } from './melody';
import { mendSpacing } from './spacing';
import { tidy } from './tidy';
import { joinPieces, splitLines, toSyllables, type TimedText } from './timedText';
import { namesOnCard, withoutCredits } from './titleCard';
import { isTimedByLine, timeWholeLines } from './wholeLines';

export interface Words {
  lines: Syllable[][];
  /** The channel (1 to 16) whose notes follow them, if one does. */
  channel: number | null;
  /** What was typed among them. */
  chords: ChordMark[];
  names: Names;
}

/** From the dialects' voices to the lines that a singer reads. `names` help to spot a title card. */
export function readWords(voices: Voice[], midi: MidiSong, names: string[]): Words {
  const { words, chords } = liftChords(joinPieces(mendSpacing(chooseVoice(voices))));
  const breakAll = (lines: TimedText[]) => lines.flatMap(line => breakLine(line, midi));
  const shown = breakAll(splitLines(tidy(words)));

  const byLine = isTimedByLine(shown);
  const ticks = byLine ? [] : shown.flatMap(toSyllables).map(({ tick }) => tick);
  const followed = findMelody(ticks, midi);
  const { card, sung } = withoutCredits(shown, { midi, melody: followed, names });
  const { lines, melody } = byLine ? timeWholeLines(sung, midi) : { lines: sung, melody: followed };

  return {
    lines: (byLine ? breakAll(lines) : lines).map(line => toSyllables(line).map(composed)),
    channel: melody?.channel ?? null,
    chords,
    names: namesOnCard(card),
  };
}

/** Vietnamese files store a letter and its tone mark apart. */
function composed({ tick, text }: Syllable): Syllable {
  return { tick, text: /[\u0300-\u036f]/.test(text) ? text.normalize('NFC') : text };
}
