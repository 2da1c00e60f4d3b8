import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';

import { Hyphenation } from './hyphenation';
import { PaletteContext } from './use-palette';
import { WordsContext } from './use-words';
import type { Language } from '@/config/model';
import { type Palette, PALETTES } from '@/config/theme';
import { createTranslator } from '@/utils/text/words';

type RouterTheme = typeof DefaultTheme;

function routerTheme(base: RouterTheme, { ground, surface, line, accent, ink }: Palette): RouterTheme {
  const colors = { background: ground, card: surface, border: line, primary: accent, text: ink };
  return { ...base, colors: { ...base.colors, ...colors } };
}

const ROUTER_THEMES = {
  light: routerTheme(DefaultTheme, PALETTES.light),
  dark: routerTheme(DarkTheme, PALETTES.dark),
};

/** The app's only subscriptions to the translator and the colour scheme. All else reads them from context. */
export function LookProvider({ language, children }: { language: Language; children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const options = useMemo(() => ({ i18n: createTranslator(language) }), [language]);
  const { t } = useTranslation(undefined, options);
  const words = useMemo(() => ({ t, language }), [t, language]);

  useEffect(() => {
    // Screen readers choose their voice by the page's language.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <WordsContext value={words}>
      <PaletteContext value={PALETTES[scheme]}>
        <ThemeProvider value={ROUTER_THEMES[scheme]}>
          <Hyphenation>{children}</Hyphenation>
        </ThemeProvider>
      </PaletteContext>
    </WordsContext>
  );
}
