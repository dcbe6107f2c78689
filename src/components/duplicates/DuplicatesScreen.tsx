import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasSidebar } from '@/components/tablet/useHasSidebar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, useBottomPadding } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, space } from '@/theme/layout';

import { DuplicateGroupCard } from './DuplicateGroupCard';
import { useOpenDuplicateGroups } from './useOpenDuplicateGroups';
import { useResolutionActions } from './useResolutionActions';

const ESTIMATED_CARD_HEIGHT = 580;

export function DuplicatesScreen(): ReactElement {
  const { t } = useTranslation();
  const groups = useOpenDuplicateGroups();
  const actions = useResolutionActions();
  const hasSidebar = useHasSidebar();
  const paddingBottom = useBottomPadding();

  return (
    <Screen>
      <View style={styles.column}>
        <ScreenHeader
          title={t('duplicates.title')}
          subtitle={
            groups.length > 0 ? t('duplicates.groupCount', { count: groups.length }) : undefined
          }
          leading={hasSidebar ? undefined : 'back'}
        />
        {groups.length === 0 ? (
          <EmptyState
            icon="checkCircle"
            title={t('duplicates.emptyTitle')}
            message={t('duplicates.emptyBody')}
          />
        ) : (
          <LegendList
            data={groups}
            keyExtractor={(group) => group.map((record) => record.id).join()}
            renderItem={({ item }) => <DuplicateGroupCard group={item} actions={actions} />}
            estimatedItemSize={ESTIMATED_CARD_HEIGHT}
            recycleItems={false}
            style={styles.list}
            contentContainerStyle={{ paddingTop: space.xs, paddingBottom }}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * SCREEN_MARGIN,
  },
  list: { flex: 1 },
});
