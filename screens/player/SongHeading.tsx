import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Caption } from '../../controls/Caption';
import { Icon } from '../../controls/Icon';
import { Slider } from '../../controls/Slider';
import { useCurrent, useGig } from '../../state/gig/GigContext';
import { usePosition } from '../../state/player';

const clockTime = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** The title, the mark of unsaved edits, and the position, which is also the seek bar. */
export function SongHeading() {
  const gig = useGig();
  const title = useCurrent(current => current.song.title);
  const midi = useCurrent(current => current.midi);
  const bpm = useCurrent(current => current.settings.bpm);
  const isUnsaved = useCurrent(current => current.isUnsaved);
  // Times are what a watch would show at the chosen tempo.
  const rate = bpm / midi.tempo.firstBpm;
  const length = midi.durationMs / 1000 / rate;
  const { seconds, seek } = usePosition(rate);
  const [dragged, setDragged] = useState<number | null>(null);
  const isHeld = useRef(false);

  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Caption kind="button" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Caption>
        {isUnsaved && (
          <Pressable
            role="button"
            aria-label="Save changes"
            hitSlop={12}
            style={({ pressed }) => [styles.save, pressed && styles.pressed]}
            onPress={gig.saveEntry}
          >
            <Icon name="circle" size={12} tone="warning" />
            <Caption kind="detail" tone="warning">
              Save
            </Caption>
          </Pressable>
        )}
      </View>
      <View style={styles.line}>
        <Slider
          accessibilityLabel="Position"
          // Following the finger and then the clock puts the thumb back after a blocked seek.
          value={dragged ?? seconds}
          maximumValue={length}
          style={styles.seek}
          onSlidingStart={() => (isHeld.current = true)}
          // A screen reader changes the value without ever holding the thumb.
          onValueChange={to => (isHeld.current ? setDragged(to) : seek(to))}
          onSlidingComplete={to => {
            isHeld.current = false;
            seek(to);
            setDragged(null);
          }}
        />
        <Caption kind="detail" tone="muted" testID="position" style={styles.time}>
          {`${clockTime(dragged ?? seconds)} / ${clockTime(length)}`}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, marginHorizontal: 4, paddingTop: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  save: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  pressed: { opacity: 0.5 },
  seek: { flex: 1, height: 28 },
  time: { fontSize: 14, fontVariant: ['tabular-nums'] },
});
