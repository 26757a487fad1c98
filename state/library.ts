import { useEffect, useState } from 'react';
import { causeOf } from '../tasks/notices';
import { useServices } from './services';
import { useObserved } from './useObserved';

export type { SongOrder } from '../storage/listing';
export type { Song } from '../storage/repository';
export type { Listing } from '../tasks/library/songList';

export const useLibrary = () => useServices().library;

/** Reads stored data, and again after every write. Undefined until known; `read` must be stable. */
export function useStored<Value>(read: () => Promise<Value>): Value | undefined {
  const { library, notices } = useServices();
  const revision = useObserved(library.revision);
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    read().then(setValue, error =>
      notices.show('danger', `The library could not be read: ${causeOf(error)}`),
    );
  }, [read, revision, notices]);
  return value;
}

export const useSongQuery = () => useObserved(useLibrary().list.query);

export const useListing = () => useObserved(useLibrary().list.listing);

export const useListingFailure = () => useObserved(useLibrary().list.failure);
