import memoize from 'lodash/memoize';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, type StyleSheet } from 'react-native';

import { createTheme, type Theme } from '@/constants/appTheme';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const AppThemeContext = createContext<Theme | null>(null);

export function SystemThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { platformStyle } = useServices();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(
    () => createTheme(platformStyle, colorScheme),
    [platformStyle, colorScheme],
  );
  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}

export function useAppTheme(): Theme {
  return useRequiredContext(AppThemeContext);
}

/** Returns a hook for styles that depend on the theme. `createStyles` runs once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize(createStyles);
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
