import type { Strip } from './mixer';
import type { Message, Score, ScoreNote } from './score';

export interface Place {
  ms: number;
  /** How many of the score's cues lie before it. */
  played: number;
}

/** A note placed on a sink's clock, in seconds. */
export interface PlacedNote {
  note: ScoreNote;
  at: number;
  keyUpAt: number;
  releaseAt: number;
}

/**
 * What the sequencer plays into: the synthesizer or a MIDI port. Notes and messages arrive in order
 * of time, up to `horizon` early. Key and mix are the sink's to apply, since they must also reach
 * what it has been given already.
 */
export interface MidiSink {
  /** How many seconds ahead of `now()` it wants to be fed. */
  readonly horizon: number;
  /** The clock that everything is scheduled on, in seconds. */
  now(): number;
  /** The same clock for the eye: what is being heard, moving evenly. */
  playhead(): number;
  /** Gets ready as if the song had been played up to a place. Returns when it can start. */
  begin(score: Score, place: Place): number;
  note(placed: PlacedNote): void;
  message(message: Message, at: number): void;
  /** Ends each round of feeding: nothing more will come for the time before `until`. */
  flush(until: number): void;
  setKey(keyOffset: number): void;
  setStrips(strips: readonly Strip[]): void;
  /** Makes all that lies ahead take `factor` times as long. Returns the time that it does so from. */
  stretch(factor: number): number;
  /** The song is over: its last notes may die away, but none may stay. */
  ringOut(): void;
  /** Ends every sound, given or still to come, at a time or else at once. */
  silence(at?: number): void;
}

export const stretched = (time: number, from: number, factor: number) =>
  time <= from ? time : from + (time - from) * factor;

export function stretchNote(placed: PlacedNote, from: number, factor: number): void {
  placed.at = stretched(placed.at, from, factor);
  placed.keyUpAt = stretched(placed.keyUpAt, from, factor);
  placed.releaseAt = stretched(placed.releaseAt, from, factor);
}

/** Later than this, a note is out of time to the ear. */
const LATE_SECONDS = 0.06;
/** A note with less than this to go would only be a blip. */
const WORTH_STRIKING_SECONDS = 0.15;

/** Whether a note whose start has passed is still held for long enough to be struck at `time`. */
export const isWorthStriking = ({ note, keyUpAt }: PlacedNote, time: number) =>
  !note.patch.drums && keyUpAt - time > WORTH_STRIKING_SECONDS;

/** After a long stall, the notes that were missed must not all sound at once. */
export const isMissed = (placed: PlacedNote, now: number) =>
  now - placed.at > LATE_SECONDS && !isWorthStriking(placed, now);
