import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IMPORT_FIELDS } from '@/domain/import/columns';
import { SKIP_REASONS, type ImportResult } from '@/domain/import/importResult';

import { getFieldLabel } from './fieldLabels';
import { IssueSection, type IssueGroup } from './IssueSection';

interface ImportIssuesProps {
  result: ImportResult;
  isJson: boolean;
}

export function ImportIssues({ result, isJson }: ImportIssuesProps): ReactElement {
  const { t } = useTranslation();
  const positionType = isJson ? 'item' : 'line';
  const skippedGroups = SKIP_REASONS.map((reason): IssueGroup => ({
    label: t(`import.skipReasons.${reason}`),
    icon: reason === 'otherMedium' ? 'disc' : 'error',
    issues: result.skippedRows.filter((row) => row.reason === reason),
  }));
  const droppedGroups = [...IMPORT_FIELDS, 'other' as const].map((field): IssueGroup => ({
    label: getFieldLabel(t, field),
    icon: 'warning',
    issues: result.droppedValues.filter((value) => value.field === field),
  }));

  return (
    <>
      <IssueSection
        title={t('import.skipped')}
        groups={skippedGroups}
        positionType={positionType}
      />
      <IssueSection
        title={t('import.droppedTitle')}
        footer={t('import.droppedBody')}
        groups={droppedGroups}
        positionType={positionType}
      />
    </>
  );
}
