import { stretchNote, type PlacedNote } from './sink';
import { noteOff, noteOn } from './wire';

interface HeldNote {
  placed: PlacedNote;
  /** The key that the gear was told to play, until it is told to let go. */
  key: number | null;
}

/** The notes whose keys are down, so that each note-on gets its own note-off whatever changes. */
export class PortNotes {
  /** In order of `keyUpAt`. */
  private held: HeldNote[] = [];

  constructor(
    private readonly send: (bytes: number[], at: number) => void,
    /** The key to play a note at, or null while its channel is silenced. */
    private readonly keyOf: (placed: PlacedNote) => number | null,
  ) {}

  add(placed: PlacedNote): void {
    const entry = { placed, key: null };
    let index = this.held.length;
    while (index > 0 && this.held[index - 1]!.placed.keyUpAt > placed.keyUpAt) index--;
    this.held.splice(index, 0, entry);
    this.strike(entry, placed.at);
  }

  liftUntil(time: number): void {
    while (this.held.length > 0 && this.held[0]!.placed.keyUpAt <= time) {
      const entry = this.held.shift()!;
      this.lift(entry, entry.placed.keyUpAt);
    }
  }

  /** Brings the held notes into line with a new key or mix. A drum is never struck twice. */
  restrike(at: number): void {
    const changed = this.held.filter(entry => entry.key !== this.keyOf(entry.placed));
    for (const entry of changed) this.lift(entry, at);
    for (const entry of changed) if (!entry.placed.note.patch.drums) this.strike(entry, at);
  }

  stretch(from: number, factor: number): void {
    for (const { placed } of this.held) stretchNote(placed, from, factor);
  }

  /** A note that is queued but not yet sounding is let go the moment that it starts. */
  liftAll(at: number): void {
    for (const entry of this.held) this.lift(entry, Math.max(at, entry.placed.at));
    this.held = [];
  }

  private strike(entry: HeldNote, at: number): void {
    const { placed } = entry;
    entry.key = this.keyOf(placed);
    placed.at = at;
    if (entry.key !== null)
      this.send(noteOn(placed.note.channel, entry.key, placed.note.velocity), at);
  }

  private lift(entry: HeldNote, at: number): void {
    if (entry.key !== null) this.send(noteOff(entry.placed.note.channel, entry.key), at);
    entry.key = null;
  }
}
