import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../controls/Button';
import { Caption } from '../../controls/Caption';
import { usePalette } from '../../controls/palette';
import { SliderField } from '../../controls/Slider';
import type { FileChannel } from '../../engine/playback/fileChannels';
import type { ChannelMix } from '../../engine/playback/performance';
import { useGig } from '../../state/gig/GigContext';

const LEVELS = [
  { level: 'volume', min: 0, max: 127 },
  { level: 'pan', min: -64, max: 63 },
  { level: 'reverb', min: 0, max: 127 },
  { level: 'chorus', min: 0, max: 127 },
] as const;

interface Props {
  file: FileChannel;
  mix: ChannelMix | undefined;
  isMelody: boolean;
  followsWords: boolean;
}

export const ChannelStrip = memo(function Strip({ file, mix, isMelody, followsWords }: Props) {
  const gig = useGig();
  const palette = usePalette();
  const isWide = useWindowDimensions().width >= 560;
  const { channel, instrument, hasNotes, levels } = file;
  const toggle = { grow: isWide ? 0 : 1, style: isWide && styles.toggle };

  return (
    <View style={[styles.strip, { borderColor: palette.surface }]}>
      <View style={isWide && styles.row}>
        <View style={[styles.row, styles.name]}>
          <Caption kind="button" tone={hasNotes ? 'ink' : 'muted'} style={styles.instrument}>
            {`${channel}  ${hasNotes ? instrument : 'No notes'}`}
          </Caption>
          {followsWords && (
            <Caption kind="detail" tone="accent">
              Follows the words
            </Caption>
          )}
        </View>
        <View style={styles.row}>
          <Button
            text="Mute"
            label={`Mute channel ${channel}`}
            tone="danger"
            on={mix?.mute ?? false}
            onPress={() => gig.control({ type: 'toggle', channel, which: 'mute' })}
            {...toggle}
          />
          <Button
            text="Solo"
            label={`Solo channel ${channel}`}
            on={mix?.solo ?? false}
            onPress={() => gig.control({ type: 'toggle', channel, which: 'solo' })}
            {...toggle}
          />
          <Button
            text="Melody"
            label={`Melody on channel ${channel}`}
            on={isMelody}
            onPress={() => gig.chooseMelodyChannel(channel)}
            {...toggle}
          />
        </View>
      </View>
      <View style={styles.levels}>
        {LEVELS.map(({ level, min, max }) => (
          <View key={level} style={isWide ? styles.quarter : styles.half}>
            <SliderField
              label={level}
              spokenLabel={`Channel ${channel} ${level}`}
              value={mix?.[level] ?? levels[level]}
              min={min}
              max={max}
              onChange={value => gig.control({ type: 'setLevel', channel, level, value })}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { paddingVertical: 4, borderBottomWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flexGrow: 1, flexShrink: 1, margin: 4, gap: 12 },
  instrument: { flexShrink: 1 },
  toggle: { minWidth: 96 },
  levels: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 4 },
  half: { width: '50%', paddingHorizontal: 4 },
  quarter: { width: '25%', paddingHorizontal: 4 },
});
