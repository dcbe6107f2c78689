import { router, usePathname, useSegments, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncStatusLine } from '@/components/account/SyncStatusLine';
import { useCrateSections } from '@/components/crate/useCrateSections';
import { TABS } from '@/components/navigation/tabs';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { useIsSidebarCompact, usePaneWidths } from './paneWidths';
import { SidebarItem } from './SidebarItem';

/** Keeps one screen above the crate, however many sections the user visits. */
function openCrateSection(href: Href): void {
  router.dismissTo('/crate');
  router.push(href);
}

export function Sidebar(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidebar: width } = usePaneWidths();
  const isCompact = useIsSidebarCompact();
  const segments: string[] = useSegments();
  const pathname = usePathname();
  const crateSections = useCrateSections();
  const isInCrateSection = crateSections.some(({ href }) => href === pathname);

  return (
    <View role="navigation" style={[styles.sidebar, { width }]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + space.md,
            paddingBottom: insets.bottom + space.sm,
            paddingHorizontal: isCompact ? space.xs : space.md,
          },
        ]}
      >
        <View role="tablist" style={styles.items}>
          {TABS.map(({ name, route, href, icon }) => (
            <SidebarItem
              key={name}
              name={name}
              label={t(`tabs.${name}`)}
              icon={icon}
              isSelected={segments.includes(route) && !isInCrateSection}
              onPress={() => router.dismissTo(href)}
            />
          ))}
        </View>
        {isCompact ? (
          <View style={styles.separator} />
        ) : (
          <AppText role="heading" variant="overline" color="textSecondary" style={styles.heading}>
            {t('crate.sectionsTitle')}
          </AppText>
        )}
        <View role="tablist" aria-label={t('crate.sectionsTitle')} style={styles.items}>
          {crateSections.map(({ href, ...section }) => (
            <SidebarItem
              key={section.name}
              {...section}
              isSelected={href === pathname}
              onPress={() => href !== pathname && openCrateSection(href)}
            />
          ))}
        </View>
        <View style={[styles.footer, !isCompact && styles.inset]}>
          <SyncStatusLine isCompact={isCompact} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sidebar: {
    borderEndWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  items: { gap: space.xs },
  heading: { marginTop: space.xxl, marginBottom: space.sm, marginHorizontal: space.md },
  separator: { height: 1, margin: space.md, backgroundColor: colors.separator },
  footer: { marginTop: 'auto', paddingTop: space.lg },
  inset: { paddingHorizontal: space.md },
}));
