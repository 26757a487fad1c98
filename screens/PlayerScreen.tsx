import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { FaultBarrier } from '../controls/FaultBarrier';
import { Page } from '../controls/Page';
import { useCurrent, useHasSong, usePlayerView } from '../state/gig/GigContext';
import { MixerDrawer } from './mixer/MixerDrawer';
import { ControlBar } from './player/ControlBar';
import { DamageWarning } from './player/DamageWarning';
import { EntryFooter } from './player/EntryFooter';
import { SongView } from './player/SongView';
import { useRootNavigation } from './routes';

/** The Player tab, and the same player pushed over a list. Only the one in front is drawn. */
export function PlayerScreen({ route }: { route: { name: string } }) {
  const hasSong = useHasSong();
  if (!useIsFocused()) return null;
  return hasSong ? <Player pushed={route.name === 'PushedPlayer'} /> : <NoSong />;
}

function NoSong() {
  const navigation = useRootNavigation();
  return (
    <Page title="Player">
      <EmptyState text="No song is loaded. Choose one in the Library or a set list.">
        <Button
          text="Open the Library"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </EmptyState>
    </Page>
  );
}

function Player({ pushed }: { pushed: boolean }) {
  const navigation = useRootNavigation();
  const serial = useCurrent(current => current.serial);
  const view = usePlayerView();
  const [isMixing, setMixing] = useState(false);

  const bar = (
    <ControlBar
      isMixing={isMixing}
      onMixing={setMixing}
      onBack={pushed ? navigation.goBack : undefined}
    />
  );
  return (
    <Page pushed={pushed} panel={bar}>
      <DamageWarning />
      <View testID="song-view" style={styles.fill}>
        <FaultBarrier key={`${serial} ${isMixing ? 'mixer' : view}`} name="This view">
          {isMixing ? (
            <MixerDrawer onClose={() => setMixing(false)} />
          ) : (
            <SongView view={view} onOpenMixer={() => setMixing(true)} />
          )}
        </FaultBarrier>
      </View>
      {!isMixing && <EntryFooter />}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
