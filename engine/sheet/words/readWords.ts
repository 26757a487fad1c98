import type { MidiSong } from '../../midi/types';
import type { Names, Voice } from '../dialects/types';
import type { ChordMark, Syllable } from '../types';
import { breakAtRests, breakLongLines } from './breakLines';
import { chooseVoice } from './choose';
import { withoutCredits } from './credits';
import { liftChords } from './inlineChords';
import { findMelody } from './melody';
import { mendSpacing } from './spacing';
import { tidy } from './tidy';
import { joinPieces, splitLines, toSyllables } from './timedText';
import { namesOnCard } from './titleCard';
import { isTimedByLine, timeWholeLines } from './wholeLines';

export interface Words {
  lines: Syllable[][];
  /** The channel (1 to 16) whose notes follow them, if one does. */
  channel: number | null;
  /** What was typed among them. */
  chords: ChordMark[];
  names: Names;
}

interface Song {
  midi: MidiSong;
  /** The title and artist, which help to spot a title card. */
  names: Names;
  hasChords: boolean;
}

/** From the dialects' voices to the lines that a singer reads. */
export function readWords(voices: Voice[], { midi, names, hasChords }: Song): Words {
  const voice = mendSpacing(chooseVoice(voices, midi.ticksPerBeat));
  const { words, chords } = liftChords(joinPieces(voice));
  const shown = breakLongLines(splitLines(tidy(words)), midi);

  const byLine = isTimedByLine(shown);
  const followed = byLine ? null : findMelody(shown, midi);
  const { card, sung } = withoutCredits(shown, { midi, melody: followed, names });
  const { lines, melody } = byLine ? timeWholeLines(sung, midi) : { lines: sung, melody: followed };
  const fitted = byLine ? breakLongLines(lines, midi) : lines;
  const parted =
    hasChords || chords.length > 0 ? fitted.flatMap(line => breakAtRests(line, midi)) : fitted;

  return {
    lines: parted.map(line =>
      COMBINING_MARK.test(line.text) ? toSyllables(line).map(composed) : toSyllables(line),
    ),
    channel: melody?.channel ?? null,
    chords,
    names: namesOnCard(card),
  };
}

/** Vietnamese files store a letter and its tone mark apart. */
const COMBINING_MARK = /[\u0300-\u036f]/;
const composed = ({ tick, text }: Syllable): Syllable => ({ tick, text: text.normalize('NFC') });
