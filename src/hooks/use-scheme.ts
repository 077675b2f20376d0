import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { SCHEMES, type Scheme } from '@/constants/theme';

export const SchemeContext = createContext<Scheme>(SCHEMES.light);

export function useScheme(): Scheme {
  return use(SchemeContext);
}

/** Makes a hook for a style sheet that is built once for each scheme. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (scheme: Scheme) => T): () => T {
  const light = StyleSheet.create(build(SCHEMES.light));
  const dark = StyleSheet.create(build(SCHEMES.dark));
  return function useStyles() {
    return useScheme() === SCHEMES.dark ? dark : light;
  };
}
