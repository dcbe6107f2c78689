import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import type { VinylRecord } from '@/domain/record';
import { joinFacts } from '@/i18n/recordText';
import { useFormats } from '@/stores/hooks';
import { space } from '@/theme/layout';

/** The fields that the heading does not show. */
export function RecordFields({ record }: { record: VinylRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const notSet = t('detail.notSet');
  return (
    <RowGroup>
      <ListRow label={t('record.fields.genres')} value={joinFacts(record.genres) || notSet} />
      <ListRow label={t('record.fields.label')} value={record.label ?? notSet} />
      <ListRow label={t('record.fields.catalogNo')} value={record.catalogNo ?? notSet} />
      <ListRow label={t('record.fields.barcode')} value={record.barcode ?? notSet} />
      <ListRow label={t('detail.added')} value={formatDate(record.createdAt, 'date')} />
      {record.notes ? (
        <View accessible style={styles.notes}>
          <AppText color="textSecondary">{t('record.fields.notes')}</AppText>
          <AppText selectable>{record.notes}</AppText>
        </View>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ notes: { gap: space.xs, padding: space.lg } });
