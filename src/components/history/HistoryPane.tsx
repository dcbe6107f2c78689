import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ALL_TIME, isSameRange } from '@/domain/history';
import { joinFacts } from '@/i18n/recordText';
import { useNow } from '@/stores/hooks';

import { getFilterRange, type HistoryFilter } from './historyFilter';
import { HistoryFilterChips } from './HistoryFilterChips';
import { TimelineList } from './TimelineList';
import { TimelineSkeleton } from './TimelineSkeleton';
import { useHistory } from './useHistory';

const SKELETON_ROW_COUNT = 6;

interface HistoryPaneProps {
  selectedRecordId: string | null;
  openRecord: (recordId: string) => void;
}

export function HistoryPane({ selectedRecordId, openRecord }: HistoryPaneProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState<HistoryFilter>('allTime');
  const range = getFilterRange(filter, useNow());
  const { timeline, failure, load, loadMore } = useHistory(range);

  const hasNoHistory = timeline?.draws.length === 0 && isSameRange(timeline.range, ALL_TIME);

  function getSubtitle(): string | undefined {
    if (hasNoHistory || failure === 'load') return undefined;
    if (!timeline) return t('common.loading');
    const { playCount, drawnRecordCount, crateRecordCount } = timeline.totals;
    return joinFacts([
      t('history.playCount', { count: playCount }),
      t('history.drawnCount', { drawn: drawnRecordCount, count: crateRecordCount }),
    ]);
  }

  function renderBody(): ReactElement | null {
    if (failure === 'load') {
      return (
        <EmptyState
          icon="warning"
          title={t('history.loadFailedTitle')}
          message={t('history.loadFailedBody')}
        >
          <Button label={t('common.tryAgain')} onPress={() => void load(range)} />
        </EmptyState>
      );
    }
    if (!timeline) {
      // Native tabs mount this screen at start-up, where the skeleton would animate unseen.
      return isFocused ? <TimelineSkeleton rowCount={SKELETON_ROW_COUNT} hasHeading /> : null;
    }
    if (hasNoHistory) {
      return (
        <EmptyState icon="history" title={t('history.emptyTitle')} message={t('history.emptyBody')}>
          <Button label={t('recovery.goToDraw')} onPress={() => router.navigate('/')} />
        </EmptyState>
      );
    }
    if (timeline.draws.length === 0) {
      return (
        <EmptyState
          icon="calendar"
          title={t('history.noMatchTitle')}
          message={t('history.noMatchBody')}
        >
          <Button label={t('history.showAll')} onPress={() => setFilter('allTime')} />
        </EmptyState>
      );
    }
    return (
      <TimelineList
        key={timeline.range.start + timeline.range.end}
        timeline={timeline}
        hasLoadMoreFailed={failure === 'loadMore'}
        selectedRecordId={selectedRecordId}
        onLoadMore={() => void loadMore()}
        onOpenRecord={openRecord}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('tabs.history')} subtitle={getSubtitle()} />
      {!hasNoHistory && <HistoryFilterChips filter={filter} onChange={setFilter} />}
      {renderBody()}
    </Screen>
  );
}
