import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { useFonts } from 'expo-font';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { useTextScale } from './text-scale';
import { type Colors, palettes, size } from './tokens';

function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet for each palette, and answers the hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles(): T {
    return sheets[useScheme()];
  };
}

/** Large text needs more room, so it keeps the one-column layout for longer. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide * Math.max(1, useTextScale());
}

/** True once the typeface has loaded, or has failed to and the system's will stand in. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts({ Archivo_400Regular, Archivo_600SemiBold, Archivo_800ExtraBold });
  return loaded || error !== null;
}
