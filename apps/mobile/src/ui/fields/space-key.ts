import { Platform } from 'react-native';

/** react-native-web presses only buttons with the space bar; checkboxes and radios need it too. */
export function pressedBySpace(press: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
