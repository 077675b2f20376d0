import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { layout } from '@/components/ui/layout';
import { SCHEMES } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-scheme';
import { i18n } from '@/i18n';

/** What any page needs, even one that says the database would not open. It ends the splash. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? SCHEMES.dark : SCHEMES.light;
  useEffect(() => hideSplash(), []);
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: scheme.page }]}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <SchemeContext value={scheme}>{children}</SchemeContext>
        </I18nextProvider>
      </KeyboardProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
