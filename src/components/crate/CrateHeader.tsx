import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasSidebar } from '@/components/tablet/useHasSidebar';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getPlayCount, type CollectionSnapshot } from '@/domain/collection';
import { joinFacts } from '@/i18n/recordText';

import { CrateMenu } from './CrateMenu';
import { SortSheet } from './SortSheet';

export function CrateHeader({ snapshot }: { snapshot: CollectionSnapshot | null }): ReactElement {
  const { t } = useTranslation();
  const hasSidebar = useHasSidebar();
  const [openSheet, setOpenSheet] = useState<'sort' | 'menu' | null>(null);
  const playCounts =
    snapshot?.records
      .filter((record) => record.kind === 'crate')
      .map((record) => getPlayCount(snapshot, record)) ?? [];
  const recordCount = playCounts.length;
  const unplayedCount = playCounts.filter((playCount) => playCount === 0).length;

  return (
    <>
      <ScreenHeader
        title={t('tabs.crate')}
        subtitle={joinFacts([
          recordCount > 0 && t('record.count', { count: recordCount }),
          unplayedCount > 0 && t('crate.neverPlayed', { count: unplayedCount }),
        ])}
      >
        {recordCount > 0 && (
          <IconButton
            icon="sort"
            label={t('crate.sortAndView')}
            onPress={() => setOpenSheet('sort')}
          />
        )}
        {!hasSidebar && (
          <IconButton icon="more" label={t('crate.more')} onPress={() => setOpenSheet('menu')} />
        )}
        <IconButton
          icon="add"
          variant="primary"
          label={t('common.addRecord')}
          onPress={() => router.push('/add')}
        />
      </ScreenHeader>
      <SortSheet isOpen={openSheet === 'sort'} onClose={() => setOpenSheet(null)} />
      <CrateMenu isOpen={openSheet === 'menu'} onClose={() => setOpenSheet(null)} />
    </>
  );
}
