const DEFAULT_FONT_PX = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;

/** Browsers scale only relative lengths. React Native's types allow numbers alone, but the web takes CSS. */
export function scalable(points: number, most: number): number {
  return `min(${points / DEFAULT_FONT_PX}rem, ${points * most}px)` as unknown as number;
}

export function useTextScale(): number {
  return scale;
}
