import { useWindowDimensions } from 'react-native';

/** A font size or line height that follows the person's text setting. Phones scale it themselves. */
export function scalable(points: number, _most: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
