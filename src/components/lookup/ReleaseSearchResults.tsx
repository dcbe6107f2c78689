import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ROW_COVER_SIZE } from '@/components/ui/RecordRow';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { RecordKind } from '@/domain/record';
import type { LookupResult } from '@/services/lookup/ReleaseFinder';
import { useFeedback } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { openRecordForm } from './addRoutes';
import { ConnectDiscogsButton } from './ConnectDiscogsButton';
import { IllustratedMessage } from './IllustratedMessage';
import { describeFailures } from './lookupText';
import { ReleaseList } from './ReleaseList';

const SKELETON_TITLE_WIDTHS = ['60%', '45%', '70%', '52%'] as const;

export function ReleaseListSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.skeletonRow}>
          <SkeletonBlock width={ROW_COVER_SIZE} height={ROW_COVER_SIZE} />
          <View style={styles.skeletonTexts}>
            <SkeletonBlock width={width} height={16} isRound />
            <SkeletonBlock width="35%" height={12} isRound />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

interface ReleaseSearchResultsProps {
  kind: RecordKind;
  result: LookupResult;
  onRetry: () => void;
  onEnterManually: () => void;
}

function NoReleasesMessage({
  result,
  onRetry,
  onEnterManually,
}: ReleaseSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { announce } = useFeedback();
  const hasFailed = result.failures.length > 0;
  const message = result.isOffline
    ? ({ icon: 'offline', title: t('lookup.offline'), message: t('lookup.offlineBody') } as const)
    : ({
        icon: hasFailed ? 'warning' : 'search',
        title: t(hasFailed ? 'releaseSearch.failedTitle' : 'releaseSearch.noResultsTitle'),
        message: describeFailures(t, result.failures) || t('releaseSearch.noResultsBody'),
      } as const);
  useEffect(() => announce(message.title), [announce, message.title]);

  return (
    <IllustratedMessage {...message}>
      {(hasFailed || result.isOffline) && (
        <Button label={t('common.tryAgain')} variant="secondary" size="compact" onPress={onRetry} />
      )}
      {!result.isOffline && <ConnectDiscogsButton size="compact" />}
      <Button label={t('scanner.typeItIn')} variant="text" onPress={onEnterManually} />
    </IllustratedMessage>
  );
}

export function ReleaseSearchResults(props: ReleaseSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { announce } = useFeedback();
  const { releases, failures } = props.result;
  const title = releases.length > 0 && t('releaseSearch.resultCount', { count: releases.length });
  useEffect(() => {
    if (title) announce(title);
  }, [announce, title]);

  if (!title) return <NoReleasesMessage {...props} />;
  const hasPrimaryRelease = releases.some(({ source }) => source === 'primary');
  const notes = [describeFailures(t, failures), hasPrimaryRelease && t('lookup.primaryCredit')];
  return (
    <Section title={title} footer={notes.filter(Boolean).join('\n')}>
      <ReleaseList
        releases={releases}
        onSelect={({ sourceId }) => openRecordForm({ kind: props.kind, releaseId: sourceId })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: space.lg },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  skeletonTexts: { flex: 1, gap: space.sm },
});
