import { useLayoutEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import { useRowHeight } from '../../controls/useRowHeight';
import { useLibrary, useListing, useListingFailure, type Song } from '../../state/library';
import { useSettings } from '../../state/settings';
import { useOpenInPlayer } from '../useOpenInPlayer';
import { ListEnd } from './ListEnd';
import { SONG_TEXT_HEIGHT, SongRow } from './SongRow';

// Keyed by place, so that a new search fills the rows on screen instead of making new ones.
const keyOfPlace = (_: number, index: number) => String(index);

export function Songs({ onEdit }: { onEdit(song: Song): void }) {
  const { list } = useLibrary();
  const listing = useListing();
  const failure = useListingFailure();
  const { notation } = useSettings();
  const height = useRowHeight(SONG_TEXT_HEIGHT);
  const scroller = useRef<FlatList<number>>(null);

  const { openSong } = useOpenInPlayer();

  useLayoutEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listing?.query]);

  if (failure !== null) {
    return (
      <EmptyState text={`The library could not be read: ${failure}`}>
        <Button text="Try again" onPress={() => list.refresh()} />
      </EmptyState>
    );
  }
  if (!listing) return null;
  return (
    <FlatList
      ref={scroller}
      testID="songs"
      data={listing.rows}
      extraData={listing.songs}
      keyExtractor={keyOfPlace}
      getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
      renderItem={({ item }) => {
        const song = listing.songs.get(item);
        if (!song) return <View style={{ height }} />;
        return <SongRow {...{ song, notation, height, onEdit }} onOpen={openSong} />;
      }}
      ListFooterComponent={<ListEnd listing={listing} />}
      onScroll={({ nativeEvent }) =>
        list.scrollTo(Math.floor(nativeEvent.contentOffset.y / height))
      }
      scrollEventThrottle={50}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
