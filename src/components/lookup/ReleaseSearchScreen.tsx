import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ReleaseQuery } from '@/services/lookup/LookupSource';
import { useStores } from '@/stores/hooks';

import { openRecordForm, useAddParameters } from './addRoutes';
import { IllustratedMessage } from './IllustratedMessage';
import { ReleaseSearchForm } from './ReleaseSearchForm';
import { ReleaseListSkeleton, ReleaseSearchResults } from './ReleaseSearchResults';
import { useDiscogsConnected } from './useDiscogsConnected';

export function ReleaseSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { kind } = useAddParameters();
  const { isSearching, result, searchReleases, cancelSearch } = useStore(useStores().releaseSearch);
  const [lastQuery, setLastQuery] = useState<ReleaseQuery | null>(null);

  function startSearch(query: ReleaseQuery): void {
    setLastQuery(query);
    void searchReleases(query);
  }

  function repeatSearch(): void {
    if (lastQuery) void searchReleases(lastQuery);
  }

  function openFormWithQuery(): void {
    if (!lastQuery) return;
    const { type, ...texts } = lastQuery;
    openRecordForm({ kind, ...texts });
  }

  useEffect(() => cancelSearch, [cancelSearch]);
  useDiscogsConnected(repeatSearch);

  return (
    <ScrollScreen header={<ScreenHeader title={t('releaseSearch.title')} leading="back" />}>
      <ReleaseSearchForm onSearch={startSearch} />
      {isSearching && <ReleaseListSkeleton />}
      {result && (
        <ReleaseSearchResults
          kind={kind}
          result={result}
          onRetry={repeatSearch}
          onEnterManually={openFormWithQuery}
        />
      )}
      {!isSearching && !result && (
        <IllustratedMessage
          icon="search"
          title={t('releaseSearch.introTitle')}
          message={t('releaseSearch.introBody')}
        />
      )}
    </ScrollScreen>
  );
}
