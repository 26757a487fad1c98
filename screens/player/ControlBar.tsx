import { createElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../controls/Button';
import { useCurrent, useGig } from '../../state/gig/GigContext';
import { AudienceToggle } from '../audience/AudienceToggle';
import { useArrangement } from './arrangement';
import { barButton } from './barButton';
import { BpmControl } from './BpmControl';
import { KeyControl } from './KeyControl';
import { SongHeading } from './SongHeading';
import { Transport } from './Transport';
import { ViewSwitcher } from './ViewSwitcher';

interface Props {
  isMixing: boolean;
  onMixing(isMixing: boolean): void;
  onBack?(): void;
}

/** The Player's controls, in as few rows as the screen allows. */
export function ControlBar({ isMixing, onMixing, onBack }: Props) {
  const gig = useGig();
  const serial = useCurrent(current => current.serial);
  const melodyMuted = useCurrent(current => current.settings.melodyMuted);
  const arrangement = useArrangement();
  const [isUnfolded, setUnfolded] = useState(false);
  const grow = arrangement.startsWith('threeRows') ? 1 : 0;

  const heading = (
    <>
      {onBack && <Button icon="arrow-left" label="Back" style={barButton} onPress={onBack} />}
      <SongHeading />
    </>
  );
  const transport = <Transport grow={grow} />;
  const melody = (
    <Button
      text="MLD"
      label="Mute the melody"
      tone="danger"
      on={melodyMuted}
      grow={1.2 * grow}
      style={[barButton, styles.melody]}
      onPress={() => gig.control({ type: 'toggleMelody' })}
    />
  );
  const gear = (
    <>
      <Button
        icon="tune-vertical"
        label="Mixer"
        on={isMixing}
        grow={grow}
        style={barButton}
        onPress={() => onMixing(!isMixing)}
      />
      <AudienceToggle grow={grow} style={barButton} />
    </>
  );
  const key = <KeyControl />;
  const bpm = <BpmControl key={serial} />;
  const views = <ViewSwitcher onSwitch={() => onMixing(false)} />;
  const fold = (
    <Button
      icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
      label="More controls"
      on={isUnfolded}
      style={barButton}
      onPress={() => setUnfolded(!isUnfolded)}
    />
  );
  // So that a thumb aimed at KEY + does not land on BPM −.
  const gap = <View style={styles.gap} />;
  const fixed = (stepper: typeof key) => <View style={styles.stepper}>{stepper}</View>;

  const rows = {
    oneRow: [[heading, transport, melody, gear, fixed(key), gap, fixed(bpm)], [views]],
    oneRowFolded: [
      [heading, transport, melody, fixed(key), fold],
      isUnfolded && [views, gear, fixed(bpm)],
    ],
    shortRowFolded: [
      [heading, transport, fixed(key), fold],
      isUnfolded && [melody, gear, fixed(bpm)],
      isUnfolded && [views],
    ],
    twoRows: [[heading], [transport, melody, gear, key, gap, bpm], [views]],
    threeRows: [[heading], [transport, melody, gear], [key, gap, bpm], [views]],
    threeRowsFolded: [
      [heading, fold],
      [transport, melody, gear],
      [key, gap, bpm],
      isUnfolded && [views],
    ],
  }[arrangement];

  return rows.map((row, index) => row && createElement(ButtonRow, { key: index }, ...row));
}

const styles = StyleSheet.create({
  melody: { minWidth: 54 },
  gap: { width: '3%', maxWidth: 16 },
  stepper: { width: 168, flexDirection: 'row' },
});
