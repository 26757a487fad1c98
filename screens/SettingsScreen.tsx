import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Caption } from '../controls/Caption';
import { Page } from '../controls/Page';
import { Section } from '../controls/Section';
import { useRootNavigation } from './routes';
import { MidiSettings } from './settings/MidiSettings';
import { PurchaseSettings } from './settings/PurchaseSettings';
import { SheetSettings } from './settings/SheetSettings';
import { SynthSettings } from './settings/SynthSettings';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  return (
    <Page title="Settings">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <SheetSettings />
        <SynthSettings />
        <MidiSettings />
        <PurchaseSettings />
        <Section label="About">
          <Caption style={styles.text}>This app collects no data.</Caption>
          <Button text="Licences" onPress={() => navigation.navigate('Licences')} />
        </Section>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 760, alignSelf: 'center', padding: 4, paddingBottom: 24 },
  text: { margin: 4 },
});
