import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from './Icon';
import { usePalette } from './palette';
import { useDrag, type Drag } from './useDrag';

const SLIDE = { duration: 120 };
const STEPS = [
  { name: 'decrement', label: 'Move up' },
  { name: 'increment', label: 'Move down' },
];

interface Props<Item> {
  /** The stored order; a new array whenever it changes. */
  items: Item[];
  rowHeight: number;
  nameOf(item: Item): string;
  renderRow(item: Item, index: number): ReactNode;
  /** Resolves to whether the move was saved. If it was not, the row goes back. */
  onMove(id: string, toIndex: number): Promise<boolean>;
}

/** Rows with a drag handle each. The list scrolls when a row is held near its edge. */
export function ReorderableList<Item extends { id: string }>(props: Props<Item>) {
  const { items, rowHeight, nameOf, renderRow, onMove } = props;
  const ids = items.map(({ id }) => id);
  const drag = useDrag(ids, rowHeight);
  const { order } = drag;

  const storedOrder = ids.join();
  useEffect(() => order.set(storedOrder.split(',')), [order, storedOrder]);

  async function move(id: string, toIndex: number) {
    drag.edgeScroll.setActive(false);
    const isMove = toIndex in ids && ids[toIndex] !== id;
    if (!isMove || !(await onMove(id, toIndex))) order.set(ids);
  }

  return (
    <Animated.ScrollView
      ref={drag.scroller}
      testID="reorderable"
      onLayout={event => drag.viewHeight.set(event.nativeEvent.layout.height)}
      contentContainerStyle={{ height: items.length * rowHeight }}
    >
      {items.map((item, index) => (
        <Row key={item.id} id={item.id} name={nameOf(item)} {...{ index, rowHeight, drag, move }}>
          {renderRow(item, index)}
        </Row>
      ))}
    </Animated.ScrollView>
  );
}

interface RowProps {
  id: string;
  name: string;
  index: number;
  rowHeight: number;
  drag: Drag;
  move(id: string, toIndex: number): void;
  children: ReactNode;
}

function Row({ id, name, index, rowHeight, drag, move, children }: RowProps) {
  const { page, surface } = usePalette();
  const { order, held, heldTop, scrolled, follow } = drag;
  const { setActive } = drag.edgeScroll;
  const touchY = useSharedValue(0);

  const pan = usePanGesture({
    minDistance: 1,
    onBegin({ absoluteY }) {
      // A pan's own translation leaves out the way travelled before it became active.
      touchY.value = absoluteY;
    },
    onActivate({ absoluteY }) {
      if (held.value) return;
      const startY = order.value.indexOf(id) * rowHeight - scrolled.value;
      held.value = { id, startY, moved: absoluteY - touchY.value };
      follow();
      scheduleOnRN(setActive, true);
    },
    onUpdate({ absoluteY }) {
      if (held.value?.id !== id) return;
      held.value = { ...held.value, moved: absoluteY - touchY.value };
      follow();
    },
    onDeactivate({ canceled }) {
      if (held.value?.id !== id) return;
      held.value = null;
      scheduleOnRN(move, id, canceled ? index : order.value.indexOf(id));
    },
  });

  const place = useAnimatedStyle(() => {
    const isHeld = held.value?.id === id;
    const shownIndex = order.value.includes(id) ? order.value.indexOf(id) : index;
    return {
      zIndex: isHeld ? 1 : 0,
      backgroundColor: isHeld ? surface : page,
      transform: [
        { translateY: isHeld ? heldTop.value : withTiming(shownIndex * rowHeight, SLIDE) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.row, { height: rowHeight }, place]}>
      {children}
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="button"
          aria-label={`Move ${name}`}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent }) =>
            move(id, index + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          style={[styles.handle, { height: rowHeight }]}
        >
          <Icon name="drag-horizontal-variant" tone="muted" size={30} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
