import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RecordRow } from '@/components/ui/RecordRow';
import { useBottomPadding } from '@/components/ui/Screen';
import type { VinylRecord } from '@/domain/record';
import { describeRecord } from '@/i18n/recordText';
import { SCREEN_MARGIN, space } from '@/theme/layout';

const ESTIMATED_ROW_HEIGHT = 78;

interface RecordActionListProps {
  items: readonly { record: VinylRecord; detail: string }[];
  actionLabel: string;
  onAction: (record: VinylRecord) => void;
  selectedRecordId: string | null;
  openRecord: (recordId: string) => void;
}

/** A list of records, each with a line of detail and the same button. */
export function RecordActionList({
  items,
  actionLabel,
  onAction,
  selectedRecordId,
  openRecord,
}: RecordActionListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  return (
    <LegendList
      data={items}
      extraData={selectedRecordId}
      keyExtractor={({ record }) => record.id}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      showImmediately
      renderItem={({ item: { record, detail } }) => (
        <View style={styles.row}>
          <RecordRow
            // Without the year, the artist fits on one line beside the button.
            record={{ ...record, year: null }}
            detail={detail}
            isSelected={record.id === selectedRecordId}
            onPress={() => openRecord(record.id)}
            action={
              <Button
                variant="text"
                size="compact"
                label={actionLabel}
                accessibilityLabel={t('recordActions.forRecord', {
                  action: actionLabel,
                  record: describeRecord(t, record),
                })}
                onPress={() => onAction(record)}
              />
            }
          />
        </View>
      )}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: SCREEN_MARGIN - space.sm },
});
