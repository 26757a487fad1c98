import {
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

/** With the held row at the very edge. */
const SCROLL_POINTS_PER_MS = 0.8;

interface Held {
  id: string;
  /** Where the row's top was on screen when it was taken, and how far the finger has gone. */
  startY: number;
  moved: number;
}

function withMoved(order: string[], id: string, toIndex: number) {
  'worklet';
  const moved = order.filter(other => other !== id);
  moved.splice(toIndex, 0, id);
  return moved;
}

/** The state of a drag in a list of equal rows. It lives on the UI thread, beside the gesture. */
export function useDrag(ids: string[], rowHeight: number) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const scrolled = useScrollOffset(scroller);
  const viewHeight = useSharedValue(0);
  const order = useSharedValue(ids);
  const held = useSharedValue<Held | null>(null);
  const heldTop = useSharedValue(0);

  function follow() {
    'worklet';
    if (!held.value) return;
    const { id, startY, moved } = held.value;
    const lowest = (order.value.length - 1) * rowHeight;
    heldTop.value = Math.min(Math.max(startY + moved + scrolled.value, 0), lowest);
    const index = Math.round(heldTop.value / rowHeight);
    if (order.value[index] !== id) order.value = withMoved(order.value, id, index);
  }

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!held.value) return;
    const { startY, moved } = held.value;
    const middle = startY + moved + rowHeight / 2;
    // Only towards the edge that the finger is moving to, or taking a row there would start it.
    const depth =
      moved < 0
        ? Math.min(0, middle - rowHeight)
        : Math.max(0, middle - (viewHeight.value - rowHeight));
    const pull = Math.min(Math.abs(depth), Math.abs(moved), rowHeight) / rowHeight;
    const step = Math.sign(depth) * pull * SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    const farthest = Math.max(0, order.value.length * rowHeight - viewHeight.value);
    if (step !== 0) {
      scrollTo(scroller, 0, Math.min(Math.max(scrolled.value + step, 0), farthest), false);
    }
    follow();
  }, false);

  return { scroller, scrolled, viewHeight, order, held, heldTop, follow, edgeScroll };
}

export type Drag = ReturnType<typeof useDrag>;
