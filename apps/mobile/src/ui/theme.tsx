import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { useFonts } from 'expo-font';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { useTextScale } from './text-scale';
import { type Colors, palettes, size } from './tokens';

const Scheme = createContext<keyof typeof palettes>('light');
const IsWide = createContext(false);
const HasTables = createContext(false);

/** Follows the system's colours and the window's width once, for every piece of text under it. */
export function Look({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Large text needs more room, so it keeps the one-column layout for longer.
  const room = useWindowDimensions().width / Math.max(1, useTextScale());
  return (
    <Scheme value={scheme}>
      <IsWide value={room >= size.wide}>
        <HasTables value={room >= size.tables}>{children}</HasTables>
      </IsWide>
    </Scheme>
  );
}

export function useColors(): Colors {
  return palettes[use(Scheme)];
}

/** Builds a style sheet for each palette, and answers the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[use(Scheme)];
  };
}

/** A style for each value of a table. A sheet's styles are compiled once, and one written inline at every draw. */
export function stylesFor<Name extends string, Value, Style>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles));
}

export const useInks = makeStyles((colors) => stylesFor(colors, (color) => ({ color })));
export const useFills = makeStyles((colors) => stylesFor(colors, (backgroundColor) => ({ backgroundColor })));
export const useBorders = makeStyles((colors) => stylesFor(colors, (borderColor) => ({ borderColor })));

export function useIsWide(): boolean {
  return use(IsWide);
}

export function useHasTables(): boolean {
  return use(HasTables);
}

/** True once the typeface has loaded, or has failed to and the system's will stand in. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({ Archivo_400Regular, Archivo_600SemiBold, Archivo_800ExtraBold });
  return loaded || error !== null;
}
