import type { ViewProps } from 'react-native';

/** A phone's own navigator brings the focus back to where it was on a screen. */
export function useKeptFocus(_isShown: boolean): ViewProps {
  return {};
}
