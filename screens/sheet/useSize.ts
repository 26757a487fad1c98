import { useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, known before its first frame is drawn. Give the view `ref` and `onLayout`. */
export function useSize() {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const [size, setSize] = useState<Size | null>(null);

  function take(box: Size | undefined) {
    // A screen that is covered measures as nothing.
    if (!box?.width) return;
    const [width, height] = [Math.round(box.width), Math.round(box.height)];
    setSize(old => (old?.width === width && old.height === height ? old : { width, height }));
  }

  useLayoutEffect(() => take(ref.current?.getBoundingClientRect()), []);
  return { size, ref, onLayout: (event: LayoutChangeEvent) => take(event.nativeEvent.layout) };
}
