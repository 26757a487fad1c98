import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../controls/Icon';
import { usePalette } from '../../controls/palette';
import {
  ledgerSteps,
  TOP_STEP,
  type Accidental,
  type StaffNote,
} from '../../engine/sheet/melody/staff';

/** `space` is the distance between two staff lines. */
export const staffGrid = (space: number, height: number) => ({
  space,
  yOf: (step: number) => height / 2 + ((TOP_STEP / 2 - step) * space) / 2,
});

type Grid = ReturnType<typeof staffGrid>;

export function Rule(box: { left: number; top: number; width: number; height: number }) {
  return <View style={[styles.mark, box, { backgroundColor: usePalette().muted }]} />;
}

/** `anchor` is the share of the icon's height at which it sits on `y`. */
function Glyph(props: { name: IconName; size: number; x: number; y: number; anchor: number }) {
  const { name, size, x, y, anchor } = props;
  return (
    <View style={[styles.mark, { left: x - size / 2, top: y - anchor * size, width: size }]}>
      <Icon name={name} size={size} />
    </View>
  );
}

export function Clef({ grid: { space, yOf } }: { grid: Grid }) {
  return (
    <Glyph name="music-clef-treble" size={7 * space} x={2.1 * space} y={yOf(2)} anchor={0.58} />
  );
}

const SIGNS = {
  [-1]: { name: 'music-accidental-flat', anchor: 0.62 },
  0: { name: 'music-accidental-natural', anchor: 0.5 },
  1: { name: 'music-accidental-sharp', anchor: 0.5 },
} as const;

export function Sign(props: { sign: Accidental; step: number; x: number; grid: Grid }) {
  const { sign, step, x, grid } = props;
  return <Glyph {...SIGNS[sign]} size={3.2 * grid.space} x={x} y={grid.yOf(step)} />;
}

interface NoteProps {
  note: StaffNote;
  perTick: number;
  isLong: boolean;
  grid: Grid;
}

/** A head and its stem, with a band behind for as long as the note lasts. */
export function NoteHead({ note, perTick, isLong, grid }: NoteProps) {
  const palette = usePalette();
  const { space, yOf } = grid;
  const [x, y, width] = [note.tick * perTick, yOf(note.step), 1.3 * space];
  const stem =
    note.step < TOP_STEP / 2 ? { left: x + width - 2, top: y - 3 * space } : { left: x, top: y };
  const length = (note.endTick - note.tick) * perTick;
  return (
    <>
      <View
        style={[
          styles.band,
          { left: x, top: y - space / 4, width: length, height: space / 2 },
          { backgroundColor: palette.accent },
        ]}
      />
      {ledgerSteps(note.step).map(step => (
        <Rule key={step} left={x - 0.3 * space} top={yOf(step)} width={1.9 * space} height={1} />
      ))}
      {note.sign !== null && (
        <Sign sign={note.sign} step={note.step} x={x - 0.6 * space} grid={grid} />
      )}
      <View style={[styles.stem, stem, { height: 3 * space, backgroundColor: palette.ink }]} />
      <View
        testID={`staff-step-${note.step}`}
        style={[
          styles.head,
          { left: x, top: y - space / 2, width, height: space, borderColor: palette.ink },
          { backgroundColor: isLong ? palette.page : palette.ink },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
  band: { position: 'absolute', opacity: 0.5 },
  stem: { position: 'absolute', width: 2 },
  head: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: '50%',
    transform: [{ rotate: '-20deg' }],
  },
});
