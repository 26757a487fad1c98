import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { Outcome } from '../../controls/Outcome';
import { Section } from '../../controls/Section';
import { useMidiOutput, usePedal } from '../../state/midiGear';
import { useSettings, type PedalAction } from '../../state/settings';

const CONTROL_NAMES = { note: 'Note', cc: 'Controller', pc: 'Program' };

export function MidiSettings() {
  const { stopLearning } = usePedal();
  // A Learn left waiting would swallow the first stamp on stage.
  useFocusEffect(useCallback(() => stopLearning, [stopLearning]));
  return (
    <>
      <Section label="MIDI output">
        <OutputChoice />
      </Section>
      <Section label="Pedal">
        <PedalRow action="play_stop" name="Play/Stop" />
        <PedalRow action="next" name="Next" />
        <PedalRow action="prev" name="Prev" />
      </Section>
    </>
  );
}

function OutputChoice() {
  const { outputPortId } = useSettings();
  const { ports, refusal, isExternal, requestAccess, choose } = useMidiOutput();
  const isMissing = outputPortId !== null && !ports?.some(port => port.id === outputPortId);
  return (
    <>
      <Button text="Internal synthesizer" on={!isExternal} onPress={() => choose(null)} />
      {ports?.map(({ id, name }) => (
        <Button
          key={id}
          text={name}
          on={id === outputPortId}
          tone={isExternal ? 'active' : 'warning'}
          onPress={() => choose(id)}
        />
      ))}
      {!ports && <Button text="Find MIDI devices" onPress={requestAccess} />}
      {isMissing ? (
        <Outcome
          tone="warning"
          text="The chosen device is not connected. The internal synthesizer plays until it is back."
        />
      ) : (
        ports?.length === 0 && (
          <Caption kind="detail" tone="muted" style={styles.note}>
            Plug in a keyboard or sound module and it will be listed here.
          </Caption>
        )
      )}
      {refusal && <Outcome tone="danger" text={refusal} />}
    </>
  );
}

function PedalRow({ action, name }: { action: PedalAction; name: string }) {
  const binding = useSettings().pedalMap.find(each => each.action === action);
  const { learning, learn, stopLearning, forget } = usePedal();
  const isLearning = learning === action;
  const control = binding ? `${CONTROL_NAMES[binding.controlType]} ${binding.number}` : 'Not set';
  return (
    <View style={styles.row}>
      <View style={styles.names}>
        <Caption kind="button">{name}</Caption>
        <Caption kind="detail" tone={isLearning ? 'warning' : 'muted'} aria-live="polite">
          {isLearning ? 'Press the pedal…' : control}
        </Caption>
      </View>
      {binding && !isLearning && (
        <Button icon="close" label={`Clear ${name}`} tone="danger" onPress={() => forget(action)} />
      )}
      <Button
        text={isLearning ? 'Cancel' : 'Learn'}
        label={isLearning ? `Cancel learning ${name}` : `Learn ${name}`}
        tone={isLearning ? 'warning' : 'accent'}
        style={styles.learn}
        onPress={isLearning ? stopLearning : () => learn(action)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { margin: 4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, margin: 4 },
  learn: { minWidth: 104 },
});
