import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SliderMark, usePlaces } from '@/components/ui/slider-mark';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { themed } from '@/hooks/use-scheme';

const TABS = [
  { route: 'index', title: 'shell.dashboard', glyph: 'home' },
  { route: 'orders', title: 'shell.orders', glyph: 'receipt' },
  { route: 'customers', title: 'shell.customers', glyph: 'people' },
  { route: 'items', title: 'shell.items', glyph: 'pricetags' },
  { route: 'more', title: 'shell.more', glyph: 'grid' },
] as const;

const PRELOAD_DELAY_MS = 250;

export function ShopTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}

/**
 * Mounts the hidden tabs one at a time, so that each opens at once. Each delay starts after the
 * previous mount, which leaves a slow phone time for input. Preloading pauses under another screen.
 */
function useTabPreloading(currentRoute: string, preloadRoute: (route: string) => void): void {
  const isFocused = useIsFocused();
  const [nextIndex, setNextIndex] = useState(1);
  const nextRoute = TABS[nextIndex]?.route;
  const preloadTab = useEffectEvent((route: string) => {
    if (route !== currentRoute) preloadRoute(route);
    setNextIndex(nextIndex + 1);
  });
  useEffect(() => {
    if (!isFocused || !nextRoute) return;
    const timer = setTimeout(() => preloadTab(nextRoute), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFocused, nextRoute]);
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [places, measure] = usePlaces();
  const current = state.routes[state.index]?.name ?? '';
  useTabPreloading(current, navigation.preload);

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        <SliderMark place={places[current]}>
          <View style={styles.marker} />
        </SliderMark>
        {TABS.map(({ route, title, glyph }) => {
          const selected = route === current;
          const ink = selected ? 'brand' : 'muted';
          return (
            <Tappable
              key={route}
              role="tab"
              aria-label={t(title)}
              aria-selected={selected}
              onLayout={measure(route)}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, i18n.language === 'en' && styles.even]}
            >
              <Icon glyph={selected ? glyph : `${glyph}-outline`} ink={ink} size={24} />
              {/* As in iOS's own tab bar: five labels cannot grow and still fit. */}
              <Text variant="tab" ink={ink} allowFontScaling={false}>
                {t(title)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((scheme) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: scheme.card,
    borderTopColor: scheme.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.content },
  tab: {
    flexGrow: 1,
    minWidth: SIZE.control,
    height: 60,
    paddingTop: SPACE.sm + 2,
    alignItems: 'center',
    gap: 2,
  },
  // Sinhala and Tamil labels differ too much in length to share the width evenly.
  even: { flexBasis: 0 },
  marker: {
    alignSelf: 'center',
    width: SPACE.xxl,
    height: 3,
    borderRadius: CORNER.round,
    backgroundColor: scheme.ink.brand,
  },
}));
