import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRecordActions } from '@/components/record/useRecordActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CoverImage } from '@/components/ui/CoverImage';
import { createAccessibleName } from '@/components/ui/createAccessibleName';
import { Icon } from '@/components/ui/Icon';
import { ROW_COVER_SIZE } from '@/components/ui/RecordRow';
import { Touchable } from '@/components/ui/Touchable';
import { isDraft, type RecordKind, type VinylRecord } from '@/domain/record';
import { describeRecord, getRecordTitle, joinFacts } from '@/i18n/recordText';
import { useFeedback, useStores } from '@/stores/hooks';
import type { ScanOutcome } from '@/stores/scanStore';
import { space } from '@/theme/layout';

import { openRecord, openRecordForm } from './addRoutes';

const STATUS_STYLES = {
  added: { icon: 'check', color: 'success' },
  draft: { icon: 'offline', color: 'accent' },
  crate: { icon: 'crate', color: 'accent' },
  wishlist: { icon: 'wishlist', color: 'accent' },
} as const;

type Status = keyof typeof STATUS_STYLES;

interface ScanOutcomeCardProps {
  outcome: ScanOutcome;
  record: VinylRecord;
  /** The list that the scanner adds to. */
  kind: RecordKind;
}

function getStatus({ type }: ScanOutcome, record: VinylRecord): Status {
  if (type === 'known') return record.kind;
  return isDraft(record) ? 'draft' : 'added';
}

/** What became of the last barcode, with the one action that may follow. */
export function ScanOutcomeCard({ outcome, record, kind }: ScanOutcomeCardProps): ReactElement {
  const { t } = useTranslation();
  const { scan } = useStores();
  const { announce } = useFeedback();
  const { moveToCrate } = useRecordActions();
  const addedCount = useStore(scan, (state) => state.addedCount);

  const status = getStatus(outcome, record);
  const { icon, color } = STATUS_STYLES[status];
  const statusText = t(`scanner.outcomes.${status}`, { total: addedCount });
  const facts = isDraft(record) ? t('lookup.draftBody') : joinFacts([record.artist, record.year]);
  const description = [statusText, describeRecord(t, record)].join(', ');
  useEffect(() => announce(description), [announce, description, outcome]);

  async function moveWishToCrate(): Promise<void> {
    if (await moveToCrate(record)) scan.getState().countAddedRecord(record.id);
  }

  const action = {
    added: null,
    draft: {
      label: t('common.undo'),
      onPress: () => void scan.getState().discardDraft(record.id),
    },
    crate: {
      label: t('scanner.addCopy'),
      onPress: () => openRecordForm({ kind, barcode: record.barcode ?? undefined }),
    },
    wishlist: { label: t('recordActions.moveToCrate'), onPress: () => void moveWishToCrate() },
  }[status];

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={createAccessibleName([statusText, getRecordTitle(record), facts])}
        onPress={() => openRecord(record.id)}
        style={styles.row}
      >
        <CoverImage record={record} size={ROW_COVER_SIZE} />
        <View style={styles.texts}>
          <View style={styles.status}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="overline" color={color} style={styles.statusText}>
              {statusText}
            </AppText>
          </View>
          <AppText variant="rowTitle" numberOfLines={2}>
            {getRecordTitle(record)}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {facts}
          </AppText>
        </View>
        <Icon name="forward" size={18} color="outline" />
      </Touchable>
      {action && (
        <Button
          {...action}
          variant={status === 'wishlist' ? 'primary' : 'secondary'}
          size="compact"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  statusText: { flexShrink: 1 },
});
