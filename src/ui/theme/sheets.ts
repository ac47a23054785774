import { memoize } from 'es-toolkit/function/memoize';
import { StyleSheet } from 'react-native';

/** Gives the styles for one of a few keys. A sheet is built once, an inline style at every render. */
export const sheetsBy = <Key, Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (key: Key) => Styles,
) => memoize((key: Key): Styles => StyleSheet.create(build(key)));
