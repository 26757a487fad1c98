import { useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Caption } from '../../controls/Caption';
import { usePalette } from '../../controls/palette';
import { noteName } from '../../engine/music/keys';
import { keyboardFor } from '../../engine/sheet/melody/keyboard';
import { notesBetween, pitchesAt } from '../../engine/sheet/melody/notes';
import { useSettings } from '../../state/settings';
import { useDrawnTicks, useSlide, type DrawingProps } from './drawing';

const POINTS_PER_BEAT = 64;
const WHITE_KEY = '#f2f2f2';
const BLACK_KEY = '#111111';

export function FallingKeys({ notes, midi, songKey, playhead, width, height }: DrawingProps) {
  const palette = usePalette();
  const { notation } = useSettings();
  const keys = useMemo(() => keyboardFor(notes), [notes]);
  const keyHeight = Math.min(height / 4, 140);
  const fall = height - keyHeight;
  const perTick = POINTS_PER_BEAT / midi.ticksPerBeat;
  const slide = useSlide(playhead, 0, perTick);
  const { from, to } = useDrawnTicks(playhead, 0, fall / perTick);
  const drawn = useMemo(() => notesBetween(notes, from, to), [notes, from, to]);
  const pressed = useSyncExternalStore(playhead.subscribe, () =>
    pitchesAt(drawn, playhead.tick()).join(),
  ).split(',');
  const across = (pitch: number) => {
    const key = keys[pitch - keys[0]!.pitch]!;
    return { left: key.left * width, width: key.width * width };
  };

  return (
    <View role="img" aria-label="The melody, falling onto a keyboard" style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, slide]}>
        {drawn.map(({ tick, endTick, pitch }, index) => (
          <View
            key={index}
            testID="falling-note"
            style={[
              styles.note,
              across(pitch),
              {
                top: fall - endTick * perTick,
                height: Math.max(3, (endTick - tick) * perTick),
                backgroundColor: palette.accent,
                borderColor: palette.page,
              },
            ]}
          />
        ))}
      </Animated.View>
      {keys.map(({ pitch, black }) => {
        const isDown = pressed.includes(String(pitch));
        return (
          <View
            key={pitch}
            testID={isDown ? `pressed-key-${pitch}` : undefined}
            style={[
              styles.key,
              across(pitch),
              { top: fall, height: black ? 0.6 * keyHeight : keyHeight, zIndex: black ? 2 : 1 },
              { backgroundColor: isDown ? palette.accent : black ? BLACK_KEY : WHITE_KEY },
            ]}
          >
            {pitch % 12 === 0 && (
              <Caption kind="label" style={styles.name}>
                {noteName(pitch, songKey, notation)}
              </Caption>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: { position: 'absolute', borderRadius: 4, borderWidth: 1 },
  key: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: BLACK_KEY,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { color: BLACK_KEY, fontSize: 11, minWidth: 24, textAlign: 'center' },
});
