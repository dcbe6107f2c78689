import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CoverFan } from '@/components/import/CoverFan';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { BlankCover } from '@/components/ui/CoverWithDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup, Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  EXPORT_FORMATS,
  selectExportableRecords,
  type ExportFormat,
} from '@/domain/export/exportFile';
import { createFileName } from '@/domain/export/fileName';
import { RECORD_KINDS, type RecordKind } from '@/domain/record';
import { createExportFile } from '@/services/files/exportRecords';
import { useCollection, useFeedback, useNow, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

const COVER_SIZE = 116;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { collection, services } = useStores();
  const { showError } = useFeedback();
  const now = useNow();
  const allRecords = useCollection((snapshot) => snapshot.records);
  const [kind, setKind] = useState<RecordKind>('crate');
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [isSharing, setIsSharing] = useState(false);
  const records = selectExportableRecords(allRecords, kind);
  const count = records.length;

  async function shareExport(): Promise<void> {
    setIsSharing(true);
    await services
      .shareFile(createExportFile(collection, kind, format))
      .catch(() => showError(t('export.failed')));
    setIsSharing(false);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('export.title')} leading="back" />}
      footer={
        <Button
          label={t('export.share', { count })}
          icon="export"
          isDisabled={count === 0}
          isBusy={isSharing}
          onPress={() => void shareExport()}
        />
      }
    >
      <View style={styles.summary}>
        <View style={styles.picture}>
          {count > 0 ? (
            <CoverFan records={records} size={COVER_SIZE} />
          ) : (
            <BlankCover size={COVER_SIZE} icon={kind} />
          )}
        </View>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {count > 0 ? createFileName(kind, format, new Date(now)) : t('export.empty')}
        </AppText>
      </View>
      <Section title={t('export.list')}>
        <SegmentedControl
          label={t('export.list')}
          options={RECORD_KINDS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Section>
      <Section title={t('export.fileType')} footer={t('export.footer')}>
        <RowGroup>
          {EXPORT_FORMATS.map((value) => (
            <ListRow
              key={value}
              icon={value === 'csv' ? 'grid' : 'document'}
              label={value.toUpperCase()}
              detail={t(`export.${value}Detail`)}
              isSelected={value === format}
              onPress={() => setFormat(value)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm },
  picture: { justifyContent: 'center', minHeight: COVER_SIZE + space.xxxl },
});
