import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { carryOffset } from '../../engine/sheet/display/scroll';
import type { SheetLayout } from '../../engine/sheet/display/types';
import type { SheetClock } from '../../engine/sheet/types';

const GLIDE = { duration: 450, easing: Easing.inOut(Easing.quad) };
const RETURN_AFTER_MS = 3000;
/** While the user scrolls, the drawn lines change in steps of this many points. */
const STEP = 100;

interface Options {
  layout: SheetLayout;
  /** The offset that the song asks for now. */
  target: number;
  viewHeight: number;
  clock: SheetClock;
}

/**
 * Keeps a scroll view at `target`, except while the user looks elsewhere.
 * `span` is the stretch of the sheet that can come into view before the next render.
 */
export function useFollow({ layout, target, viewHeight, clock }: Options) {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const glide = useSharedValue(target);
  const [awayAt, setAwayAt] = useState<number | null>(null);
  const isAway = awayAt !== null;
  const now = useRef({ offset: target, layout: null as SheetLayout | null, held: false }).current;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useAnimatedReaction(
    () => glide.get(),
    (y, before) => {
      if (before !== null && y !== before) scrollTo(ref, 0, y, false);
    },
  );

  function jumpTo(y: number) {
    now.offset = y;
    glide.set(y);
    ref.current?.scrollTo({ y, animated: false });
  }

  useLayoutEffect(() => {
    const before = now.layout;
    now.layout = layout;
    if (isAway) {
      if (before && before !== layout) jumpTo(carryOffset(now.offset, before, layout));
    } else if (before !== layout || Math.abs(target - now.offset) > viewHeight) {
      jumpTo(target);
    } else {
      glide.set(now.offset);
      glide.set(withTiming(target, GLIDE));
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- jumpTo uses only what never changes
  }, [layout, target, isAway, viewHeight]);

  // Play and a seek bring the sheet back at once. A stopped song can be read at leisure.
  useEffect(
    () =>
      clock.subscribe(() => {
        now.held = false;
        setAwayAt(null);
      }),
    [clock, now],
  );
  useEffect(() => () => clearTimeout(timer.current), []);

  function waitToReturn() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (!now.held && clock.isRunning()) setAwayAt(null);
    }, RETURN_AFTER_MS);
  }

  function leave() {
    cancelAnimation(glide);
    setAwayAt(STEP * Math.round(now.offset / STEP));
    waitToReturn();
  }

  const scrollProps = {
    ref,
    scrollEventThrottle: 16,
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
      now.offset = event.nativeEvent.contentOffset.y;
      if (isAway) leave();
    },
    onScrollBeginDrag() {
      now.held = true;
      leave();
    },
    onScrollEndDrag() {
      now.held = false;
      waitToReturn();
    },
    // A browser tells of no drags.
    onTouchMove: leave,
    onWheel: leave,
    // A phone cannot scroll to content that it has not laid out yet.
    onContentSizeChange() {
      if (!isAway) jumpTo(target);
    },
  };
  return { span: useSpan(awayAt ?? target, viewHeight, isAway), scrollProps };
}

function useSpan(offset: number, viewHeight: number, isAway: boolean) {
  const [move, setMove] = useState({ from: offset, to: offset });
  if (move.to !== offset) setMove({ from: move.to, to: offset });
  // A finger can go either way; a glide only passes over what lies between its ends.
  if (isAway) return { top: offset - viewHeight, bottom: offset + 2 * viewHeight };
  const from = Math.abs(move.from - offset) > viewHeight ? offset : move.from;
  return { top: Math.min(from, offset), bottom: Math.max(from, offset) + viewHeight };
}
