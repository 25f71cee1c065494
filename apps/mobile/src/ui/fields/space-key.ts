import { Platform } from 'react-native';

/** react-native-web presses only buttons with the space bar; checkboxes, radios and tabs need it too. Enter also goes on. */
export function pressedBySpace(press: () => void, onNext?: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' && !(event.key === 'Enter' && onNext)) return;
      event.preventDefault();
      press();
      if (event.key === 'Enter') onNext?.();
    },
  };
}
