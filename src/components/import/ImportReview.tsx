import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasRequiredColumns } from '@/domain/import/columns';
import type { CsvOptions } from '@/domain/import/csv';
import { MAX_RECORD_COUNT } from '@/domain/record';
import { useCollection } from '@/stores/hooks';
import type { PreviewStep } from '@/stores/importStore';

import { ColumnMatches } from './ColumnMatches';
import { CsvSettings } from './CsvSettings';
import { DateOrderChoice } from './DateOrderChoice';
import { FirstRecords } from './FirstRecords';
import { ImportCounts } from './ImportCounts';
import { ImportIssues } from './ImportIssues';

interface ImportReviewProps {
  step: PreviewStep;
  onChangeOptions: (changes: Partial<CsvOptions>) => void;
  onChooseFile: () => void;
  onConfirm: () => void;
}

export function ImportReview({
  step: { fileName, source, preview, isStale },
  onChangeOptions,
  onChooseFile,
  onConfirm,
}: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const storedCount = useCollection((snapshot) => snapshot.records.length);
  const count = preview.newRecords.length;
  const droppedCount = preview.droppedValues.length;
  const isOverLimit = storedCount + count > MAX_RECORD_COUNT;
  const isMatched = source.type === 'json' || hasRequiredColumns(source.options.mapping);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t('import.title')} subtitle={fileName} leading="back">
          <IconButton icon="document" label={t('import.chooseAnother')} onPress={onChooseFile} />
        </ScreenHeader>
      }
      footer={
        isMatched &&
        count > 0 && (
          <>
            {droppedCount > 0 && (
              <AppText variant="caption" color="textSecondary" isCentered>
                {t('import.droppedCount', { count: droppedCount })}
              </AppText>
            )}
            <Button
              label={t('import.add', { count })}
              isDisabled={isOverLimit}
              isBusy={isStale}
              onPress={onConfirm}
            />
          </>
        )
      }
    >
      {isMatched ? (
        <>
          <ImportCounts preview={preview} />
          {isOverLimit && (
            <Notice tone="error" title={t('common.recordLimit', { limit: MAX_RECORD_COUNT })} />
          )}
          {count === 0 && !isStale && <Notice title={t('import.nothingNew')} />}
          {source.type === 'csv' && preview.hasAmbiguousDates && (
            <DateOrderChoice
              value={source.options.dateOrder}
              onChange={(dateOrder) => onChangeOptions({ dateOrder })}
            />
          )}
          {count > 0 && <FirstRecords records={preview.newRecords} />}
          {source.type === 'csv' && (
            <CsvSettings options={source.options} preview={preview} onChange={onChangeOptions} />
          )}
          <ImportIssues result={preview} isJson={source.type === 'json'} />
        </>
      ) : (
        <Notice title={t('import.chooseColumnsTitle')} message={t('import.chooseColumnsBody')} />
      )}
      {source.type === 'csv' && <ColumnMatches source={source} onChange={onChangeOptions} />}
    </ScrollScreen>
  );
}
