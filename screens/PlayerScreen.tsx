import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { FaultBarrier } from '../controls/FaultBarrier';
import { Page } from '../controls/Page';
import { useCurrentSong, usePlayerView } from '../state/gig/GigContext';
import { MixerDrawer } from './mixer/MixerDrawer';
import { ControlBar } from './player/ControlBar';
import { DamageWarning } from './player/DamageWarning';
import { EntryFooter } from './player/EntryFooter';
import { SongView } from './player/SongView';
import { useRootNavigation } from './routes';

/** The Player tab, and the same player pushed over a list. Only the one in front is drawn. */
export function PlayerScreen({ route }: { route: { name: string } }) {
  return useIsFocused() && <Player pushed={route.name === 'PushedPlayer'} />;
}

function Player({ pushed }: { pushed: boolean }) {
  const navigation = useRootNavigation();
  const current = useCurrentSong();
  const view = usePlayerView();
  const [isMixing, setMixing] = useState(false);

  if (!current) {
    return (
      <Page title="Player" pushed={pushed}>
        <EmptyState text="No song is loaded. Choose one in the Library or a set list.">
          <Button
            text="Open the Library"
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          />
        </EmptyState>
      </Page>
    );
  }

  const bar = (
    <ControlBar
      current={current}
      isMixing={isMixing}
      onMixing={setMixing}
      onBack={pushed ? navigation.goBack : undefined}
    />
  );
  return (
    <Page pushed={pushed} panel={bar}>
      <DamageWarning text={current.song.warning} />
      <View testID="song-view" style={styles.fill}>
        <FaultBarrier key={`${current.serial} ${isMixing ? 'mixer' : view}`} name="This view">
          {isMixing ? (
            <MixerDrawer current={current} onClose={() => setMixing(false)} />
          ) : (
            <SongView current={current} view={view} onOpenMixer={() => setMixing(true)} />
          )}
        </FaultBarrier>
      </View>
      {!isMixing && <EntryFooter current={current} />}
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
