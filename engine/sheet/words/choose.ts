import type { Voice } from '../dialects/types';
import { countOf, nearLargest, shareOf } from '../stats';
import type { Syllable } from '../types';
import { hasLetter, lettersOf, wordCount } from './letters';

/** A letter or two to an event is no finer, to a singer, than a syllable to an event. */
const LETTERS_PER_SYLLABLE = 3;
const MAX_DIRECTIONS = 100;

/** Takes one copy of the words: the first that is nearly the fullest and the most finely timed. */
export function chooseVoice(voices: Voice[], ticksPerBeat: number): Voice {
  const candidates = voices
    .map(voice => withoutPreamble(withoutStacking(voice)))
    .filter(voice => voice.length > 0 && !areDirections(voice, ticksPerBeat));
  if (candidates.length === 1) return candidates[0]!;
  const measured = candidates.map(voice => {
    const letters = lettersOf(voice.map(({ text }) => text).join('')).length;
    const moments = countOf(voice, ({ tick }, i) => tick !== voice[i - 1]?.tick);
    return { voice, letters, moments: Math.min(moments, letters / LETTERS_PER_SYLLABLE) };
  });
  const full = nearLargest(measured, 0.7, ({ letters }) => letters);
  return nearLargest(full, 0.7, ({ moments }) => moments)[0]?.voice ?? [];
}

/** Scores keep "forte" or "Reprise" in lyric events: single words, bars apart. */
function areDirections(voice: Voice, ticksPerBeat: number): boolean {
  if (voice.length > MAX_DIRECTIONS) return false;
  const isLoneWord = ({ tick, text }: Syllable, i: number) =>
    wordCount(text) === 1 &&
    !text.includes('[') &&
    (voice[i + 1]?.tick ?? Infinity) - tick > 4 * ticksPerBeat;
  return (
    shareOf(voice, isLoneWord) > 0.7 &&
    new Set(voice.map(({ text }) => text)).size < voice.length / 2
  );
}

/** Some files hold every event twice, and scores stack numbered verses on the same notes. */
function withoutStacking(voice: Voice): Voice {
  const sharesTick = (i: number) => i > 0 && voice[i]!.tick === voice[i - 1]!.tick;
  const isRepeat = (i: number) => sharesTick(i) && voice[i]!.text === voice[i - 1]!.text;
  if (shareOf(voice, (_, i) => isRepeat(i)) > 0.4) return voice.filter((_, i) => !isRepeat(i));

  const hasVerses = voice.some(
    ({ text }, i) => sharesTick(i) && text.startsWith('2.') && voice[i - 1]!.text.startsWith('1.'),
  );
  return hasVerses ? voice.filter(({ text }, i) => !sharesTick(i) || !hasLetter(text)) : voice;
}

/** Text at tick 0 is notices and comments, except for a first syllable or line that is sung there. */
function withoutPreamble(voice: Voice): Voice {
  const firstTimed = voice.findIndex(({ tick }) => tick > 0);
  if (firstTimed < 0) return [];
  const last = voice[firstTimed - 1]?.text ?? '';
  const isSung =
    last.startsWith('\n') ||
    (wordCount(last) === 1 && !last.endsWith('\n')) ||
    (firstTimed === 1 && wordCount(voice[1]!.text) > 1);
  return voice.slice(isSung ? firstTimed - 1 : firstTimed);
}
