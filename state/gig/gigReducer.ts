import { asWritten } from '../../engine/playback/performance';
import type { EntrySettings, SetListEntry, Song } from '../../storage/repository';
import type { LoadedSong } from '../../tasks/library/library';
import { controlsReducer, type Control } from './controlsReducer';

export interface Loaded extends LoadedSong {
  /** Null for a song opened from the Library. */
  entry: SetListEntry | null;
  /** Differs for every loading, also of the same song. */
  serial: number;
}

type Edits = Partial<EntrySettings>;

export interface GigState {
  loaded: Loaded | null;
  /** The active set list. */
  entries: SetListEntry[];
  /** Where Next and Prev count from. It moves past an entry that would not load. */
  cursor: SetListEntry | null;
  /** By entry id, or under `NO_ENTRY`. */
  unsaved: Record<string, Edits>;
}

export type GigAction =
  | Control
  | { type: 'load'; loaded: Loaded; entries: SetListEntry[] }
  | { type: 'aim'; cursor: SetListEntry }
  | { type: 'refresh'; song: Song; entries: SetListEntry[] }
  | { type: 'discard' };

export const NO_GIG: GigState = { loaded: null, entries: [], cursor: null, unsaved: {} };
const NO_ENTRY = '';

const editsKey = (loaded: Loaded) => loaded.entry?.id ?? NO_ENTRY;

/** What is in force: the stored values under the unsaved edits. */
export function settingsOf({ unsaved }: GigState, loaded: Loaded): EntrySettings {
  const stored = loaded.entry ?? { ...asWritten(loaded.song.bpm), note: '' };
  return { ...stored, ...unsaved[editsKey(loaded)] };
}

function differingFrom(entry: EntrySettings, edits: Edits = {}): Edits {
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(entry[field as keyof Edits]),
    ),
  );
}

/** The loaded entry, unless it has been removed from its list since. */
export const listedEntry = ({ loaded, entries }: GigState) =>
  entries.find(entry => entry.id === loaded?.entry?.id) ?? null;

export function hasUnsavedEdits(state: GigState) {
  const entry = listedEntry(state);
  return entry !== null && Object.keys(differingFrom(entry, state.unsaved[entry.id])).length > 0;
}

export function neighbourOf({ entries, cursor }: GigState, by: -1 | 1) {
  if (!cursor) return null;
  const beyond = entries.filter(entry => Math.sign(entry.position - cursor.position) === by);
  return beyond[by > 0 ? 0 : beyond.length - 1] ?? null;
}

export function gigReducer(state: GigState, action: GigAction): GigState {
  if (action.type === 'load') {
    const { loaded, entries } = action;
    return { loaded, entries, cursor: loaded.entry, unsaved: { ...state.unsaved, [NO_ENTRY]: {} } };
  }
  const { loaded } = state;
  if (!loaded) return state;
  const key = editsKey(loaded);
  const withEdits = (edits: Edits) => ({ ...state, unsaved: { ...state.unsaved, [key]: edits } });

  switch (action.type) {
    case 'aim':
      return { ...state, cursor: action.cursor };
    case 'refresh': {
      const { song, entries } = action;
      // A removed entry plays on as it was.
      const latest = (old: SetListEntry | null) => entries.find(({ id }) => id === old?.id) ?? old;
      const entry = latest(loaded.entry);
      const saved = entry ? withEdits(differingFrom(entry, state.unsaved[key])) : state;
      return {
        ...saved,
        loaded: { ...loaded, song, entry },
        entries,
        cursor: latest(state.cursor),
      };
    }
    case 'discard':
      return withEdits({});
    default: {
      const change = controlsReducer(settingsOf(state, loaded), action, loaded.song.bpm);
      return withEdits({ ...state.unsaved[key], ...change });
    }
  }
}
