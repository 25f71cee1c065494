import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given `onLayout`, 0 until it is known. A covered screen measures nothing, and keeps it. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
