import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TABS } from '@/components/navigation/tabs';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const BAR_HEIGHT = 60;

function TabBar(props: BottomTabBarProps & { bottom: number }): ReactElement {
  const { state, emitter, navigateToTab, bottom } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {TABS.map(({ name, route, icon }) => {
        const index = state.routes.findIndex((candidate) => candidate.name === route);
        const key = state.routes[index]?.key ?? route;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onPress={() => {
              emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!isSelected) navigateToTab(key);
            }}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText
              variant="smallLabel"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/**
 * Stands in for the native tab bar. As on iOS, the bar floats, is part of the bottom inset and
 * keeps its text size.
 */
export function PreviewTabNavigator({ isBarHidden }: { isBarHidden: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const barBottom = Math.max(insets.bottom - space.md, space.sm);
  const bottom = isBarHidden ? insets.bottom : barBottom + BAR_HEIGHT;
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom }}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isBarHidden && <TabBar {...props} bottom={barBottom} />}
      >
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    flexDirection: 'row',
    height: BAR_HEIGHT,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  selected: { backgroundColor: colors.surfaceRaised },
  label: { fontSize: 11 },
}));
