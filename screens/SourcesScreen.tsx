import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../controls/Button';
import { Page } from '../controls/Page';
import { Section } from '../controls/Section';
import { useNotices } from '../state/notices';
import { useRefusedPicks, useSourceActions, useSources } from '../state/sources';
import { useRootNavigation } from './routes';
import { AddShareButton } from './share/AddShareButton';
import { Refusals } from './sources/Refusals';
import { ScanBar } from './sources/ScanBar';
import { SourceRow } from './sources/SourceRow';

export function SourcesScreen() {
  const navigation = useRootNavigation();
  const sources = useSources();
  const refusedPicks = useRefusedPicks();
  return (
    <Page title="Sources" onBack={navigation.goBack} panel={<AddButtons />} pushed>
      <ScrollView contentContainerStyle={styles.list}>
        {refusedPicks.length > 0 && (
          <Section label="Picked, but not added">
            <Refusals refusals={refusedPicks} />
          </Section>
        )}
        {sources.map(source => (
          <SourceRow key={source.id} source={source} />
        ))}
      </ScrollView>
    </Page>
  );
}

function AddButtons() {
  const notices = useNotices();
  const { pickFiles, pickFolder, add } = useSourceActions();
  return (
    <View style={styles.panel}>
      <ButtonRow>
        <Button
          icon="file-music-outline"
          text="Pick files"
          grow={1}
          onPress={() => notices.attempt('The files could not be picked', pickFiles)}
        />
        <Button
          icon="folder-outline"
          text="Pick folder"
          grow={1}
          onPress={() => notices.attempt('The folder could not be added', pickFolder)}
        />
      </ButtonRow>
      <AddShareButton onAdd={add} />
      <ScanBar />
    </View>
  );
}

const styles = StyleSheet.create({ list: { padding: 4 }, panel: { paddingBottom: 4 } });
