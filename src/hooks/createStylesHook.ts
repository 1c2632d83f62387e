import { StyleSheet } from 'react-native';
import { memoizeByInstance } from '../utils/memoizeByInstance';
import { useTheme, type Theme } from './useTheme';

/** Returns a hook that provides the result of `createStyles`, computed once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoizeByInstance((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
