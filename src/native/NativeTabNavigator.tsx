import { NativeTabs } from 'expo-router/native-tabs';
import type { SFSymbol } from 'expo-symbols';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TABS } from '@/components/navigation/tabs';
import { ICONS } from '@/components/ui/icons';
import { useTheme } from '@/theme/useTheme';

const SELECTED_SYMBOLS: Record<(typeof TABS)[number]['name'], SFSymbol> = {
  draw: 'smallcircle.filled.circle.fill',
  crate: 'square.stack.fill',
  wishlist: 'bookmark.fill',
  history: 'clock.fill',
  settings: 'gearshape.fill',
};

export function NativeTabNavigator({ isBarHidden }: { isBarHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors, isRightToLeft } = useTheme();
  const insets = useSafeAreaInsets();
  // Screens pad themselves by the bottom inset. On iOS each tab measures its own, which includes
  // the bar. Android lays screens out above its bars, so none is left. That also holds while the
  // tab bar is hidden, because changing `disableAutomaticContentInsets` remounts every tab there.
  const isAndroid = Platform.OS === 'android';

  return (
    <SafeAreaInsetsContext value={isAndroid ? { ...insets, bottom: 0 } : insets}>
      <NativeTabs
        hidden={isBarHidden}
        disableTransparentOnScrollEdge
        labelVisibilityMode="labeled"
        tintColor={colors.accent}
        backgroundColor={isAndroid ? colors.surface : undefined}
        indicatorColor={colors.surfaceRaised}
        // On iOS the bar would follow the system's language, not the one chosen in the app.
        unstable_nativeProps={{ direction: isRightToLeft ? 'rtl' : 'ltr' }}
      >
        {TABS.map(({ name, route, icon }) => (
          <NativeTabs.Trigger key={name} name={route} disableAutomaticContentInsets={!isAndroid}>
            <NativeTabs.Trigger.Icon
              sf={{ default: ICONS[icon][0], selected: SELECTED_SYMBOLS[name] }}
              md={ICONS[icon][1]}
            />
            <NativeTabs.Trigger.Label>{t(`tabs.${name}`)}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
