import { useCallback } from 'react';
import { useLibrary, useStored } from './library';

export type { SetList, SetListEntry } from '../storage/repository';
export { MAX_NOTE_LENGTH } from '../storage/setLists';

export const useSetListActions = () => useLibrary().setLists;

export const useSetLists = () => useStored(useSetListActions().all);

export function useSetList(id: string) {
  const { get } = useSetListActions();
  return useStored(useCallback(() => get(id), [get, id]));
}

export function useEntries(setListId: string) {
  const { entries } = useSetListActions();
  return useStored(useCallback(() => entries(setListId), [entries, setListId]));
}

/** How many set-list entries play a song. */
export function useEntryCount(songId: string) {
  const { entryCount } = useLibrary().songs;
  return useStored(useCallback(() => entryCount(songId), [entryCount, songId]));
}
