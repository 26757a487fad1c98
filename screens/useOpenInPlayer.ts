import { useMemo } from 'react';
import { useGig } from '../state/gig/GigContext';
import { useRootNavigation } from './routes';

/** Loads a song and pushes the Player. A song that will not load says why in a toast. */
export function useOpenInPlayer() {
  const gig = useGig();
  const navigation = useRootNavigation();
  return useMemo(() => {
    const show = (loaded: boolean) => {
      if (loaded) navigation.navigate('PushedPlayer');
    };
    return {
      openSong: (songId: string) => gig.openSong(songId).then(show),
      openEntry: (setListId: string, entryId: string) =>
        gig.openEntry(setListId, entryId).then(show),
    };
  }, [gig, navigation]);
}
