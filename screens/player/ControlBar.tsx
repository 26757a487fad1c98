import { createElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../controls/Button';
import { useGig, type CurrentSong } from '../../state/gig/GigContext';
import { AudienceToggle } from '../audience/AudienceToggle';
import { useArrangement } from './arrangement';
import { barButton } from './barButton';
import { BpmControl } from './BpmControl';
import { KeyControl } from './KeyControl';
import { SongHeading } from './SongHeading';
import { Transport } from './Transport';
import { ViewSwitcher } from './ViewSwitcher';

interface Props {
  current: CurrentSong;
  isMixing: boolean;
  onMixing(isMixing: boolean): void;
  onBack?(): void;
}

/** The Player's controls, in as few rows as the screen allows. */
export function ControlBar({ current, isMixing, onMixing, onBack }: Props) {
  const gig = useGig();
  const arrangement = useArrangement();
  const [isUnfolded, setUnfolded] = useState(false);
  const grow = arrangement.startsWith('threeRows') ? 1 : 0;

  const heading = (
    <>
      {onBack && <Button icon="arrow-left" label="Back" style={barButton} onPress={onBack} />}
      <SongHeading current={current} />
    </>
  );
  const playing = (
    <>
      <Transport current={current} grow={grow} />
      <Button
        text="MLD"
        label="Mute the melody"
        tone="danger"
        on={current.settings.melodyMuted}
        grow={1.2 * grow}
        style={[barButton, styles.melody]}
        onPress={() => gig.control({ type: 'toggleMelody' })}
      />
    </>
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
  const key = <KeyControl current={current} />;
  const bpm = <BpmControl key={current.serial} bpm={current.settings.bpm} />;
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
  const fixed = (stepper: typeof key) => <View style={styles.stepper}>{stepper}</View>;

  const rows = {
    oneRow: [[heading, playing, gear, fixed(key), fixed(bpm)], [views]],
    oneRowFolded: [[heading, playing, fixed(key), fold], isUnfolded && [views, gear, fixed(bpm)]],
    twoRows: [[heading], [playing, gear, key, bpm], [views]],
    threeRows: [[heading], [playing, gear], [key, bpm], [views]],
    threeRowsFolded: [[heading, fold], [playing, gear], [key, bpm], isUnfolded && [views]],
  }[arrangement];

  return rows.map((row, index) => row && createElement(ButtonRow, { key: index }, ...row));
}

const styles = StyleSheet.create({
  melody: { minWidth: 54 },
  stepper: { width: 168, flexDirection: 'row' },
});
