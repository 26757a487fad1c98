import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePalette } from '../../controls/palette';
import { notesBetween } from '../../engine/sheet/melody/notes';
import { onStaff, signatureOf, TOP_STEP } from '../../engine/sheet/melody/staff';
import { useDrawnTicks, useSlide, type DrawingProps } from './drawing';
import { Clef, NoteHead, Rule, Sign, staffGrid } from './staffMarks';

const STAFF_LINES = [0, 2, 4, 6, 8];
const SPACES_PER_BEAT = 4.5;

/** A treble staff that slides past a fixed line. Distance is time, so it needs no rests or flags. */
export function Staff({ notes, midi, songKey, playhead, width, height }: DrawingProps) {
  const palette = usePalette();
  const { bars, ticksPerBeat } = midi;
  const grid = staffGrid(Math.min(24, width / 28, height / 11), height);
  const { space, yOf } = grid;
  const signature = signatureOf(songKey);
  const margin = space * (4.2 + 0.9 * signature.steps.length);
  const nowAt = 2.5 * space;
  const perTick = (SPACES_PER_BEAT * space) / ticksPerBeat;

  const written = useMemo(() => onStaff(notes, songKey, bars), [notes, songKey, bars]);
  const slide = useSlide(playhead, -perTick, 0);
  const { from, to } = useDrawnTicks(playhead, nowAt / perTick, width / perTick);
  const firstBar = bars.barAt(Math.max(0, from));
  const barStarts = Array.from({ length: bars.barAt(to) - firstBar + 1 }, (_, index) =>
    bars.startOf(firstBar + index),
  );
  const upright = { top: yOf(TOP_STEP), height: yOf(0) - yOf(TOP_STEP) };

  return (
    <View role="img" aria-label="The melody on a staff" style={styles.fill}>
      <View style={[styles.now, { left: margin + nowAt, backgroundColor: palette.accent }]} />
      {STAFF_LINES.map(step => (
        <Rule key={step} left={0} top={yOf(step)} width={width} height={1} />
      ))}
      <Clef grid={grid} />
      {signature.steps.map((step, index) => (
        <Sign
          key={step}
          sign={signature.sign}
          step={step}
          x={space * (4.2 + 0.9 * index)}
          grid={grid}
        />
      ))}
      <View style={[styles.window, { left: margin }]}>
        <Animated.View style={[StyleSheet.absoluteFill, { left: nowAt }, slide]}>
          {barStarts.map(tick => (
            <Rule key={tick} left={tick * perTick - 0.4 * space} width={1} {...upright} />
          ))}
          {notesBetween(written, from, to).map((note, index) => (
            <NoteHead
              key={index}
              note={note}
              perTick={perTick}
              isLong={note.endTick - note.tick >= 1.75 * ticksPerBeat}
              grid={grid}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  window: { position: 'absolute', top: 0, bottom: 0, right: 0, overflow: 'hidden' },
  now: { position: 'absolute', top: '15%', bottom: '15%', width: 2 },
});
