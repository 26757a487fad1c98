import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PaletteContext, PALETTES } from '../controls/palette';
import { Toast } from '../controls/Toast';
import { useCurrentNotice } from '../state/notices';
import { useSettings } from '../state/settings';

const DOCUMENT_TITLE = { enabled: false };

/** Dresses the navigator in the chosen theme and shows notices over it. */
export function Shell({ children }: { children: ReactNode }) {
  const { theme } = useSettings();
  const palette = PALETTES[theme];
  const navigationTheme = useMemo(() => {
    const base = theme === 'dark' ? DarkTheme : DefaultTheme;
    const { page: background, surface: card, accent: primary } = PALETTES[theme];
    return { ...base, colors: { ...base.colors, background, card, primary, border: card } };
  }, [theme]);

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={theme === 'dark' ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
        {children}
      </NavigationContainer>
      <CurrentNotice />
    </PaletteContext>
  );
}

function CurrentNotice() {
  const notice = useCurrentNotice();
  return notice && <Toast {...notice} />;
}
