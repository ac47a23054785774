import { StyleSheet } from 'react-native';

/** Gives the styles for one of a few keys. A sheet is built once, an inline style at every render. */
export function sheetsBy<Key, Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (key: Key) => Styles,
) {
  const sheets = new Map<Key, Styles>();

  return (key: Key): Styles => {
    const sheet = sheets.get(key) ?? StyleSheet.create(build(key));
    sheets.set(key, sheet);
    return sheet;
  };
}
