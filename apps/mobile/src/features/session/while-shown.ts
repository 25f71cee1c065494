import { useNavigation } from 'expo-router/react-navigation';
import { useMemo } from 'react';

type Subscribe = (listener: () => void) => () => void;

/** A subscription that is silent while its screen is covered, and tells of what it missed once the screen is shown. */
export function useWhileShown(subscribe: Subscribe): Subscribe {
  // expo-router's own `useNavigation` draws its caller again whenever the parameters of a route above it change.
  const navigation = useNavigation();
  return useMemo(
    () => (listener) => {
      let hasNews = false;
      function tell(): void {
        if (!hasNews || !navigation.isFocused()) return;
        hasNews = false;
        listener();
      }
      const stops = [
        navigation.addListener('focus', tell),
        subscribe(() => {
          hasNews = true;
          tell();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, subscribe],
  );
}
