import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  assignColumn,
  IMPORT_FIELDS,
  REQUIRED_FIELDS,
  type ImportField,
} from '@/domain/import/columns';
import type { CsvOptions } from '@/domain/import/csv';
import { listColumns, type TableColumn } from '@/domain/import/layout';
import { joinFacts } from '@/i18n/recordText';
import type { CsvSource } from '@/services/files/readImportFile';

import { getFieldLabel } from './fieldLabels';

/** Listed even without a column. */
const MAIN_FIELDS: readonly ImportField[] = [...REQUIRED_FIELDS, 'year', 'genres', 'format'];

interface ColumnMatchesProps {
  source: CsvSource;
  onChange: (changes: Partial<CsvOptions>) => void;
}

/** Shows the column that each field is read from, and lets the user choose another. */
export function ColumnMatches({ source, onChange }: ColumnMatchesProps): ReactElement {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField>('artist');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [showsAllFields, setShowsAllFields] = useState(false);

  const { mapping, hasHeader } = source.options;
  const columns = listColumns(source.rows, source.options);
  const usedIndexes = Object.values(mapping).flat();
  const unusedColumns = columns.filter(({ index }) => !usedIndexes.includes(index));
  const fields = IMPORT_FIELDS.filter(
    (field) => showsAllFields || mapping[field] || MAIN_FIELDS.includes(field),
  );

  function getColumnName({ header, index }: TableColumn): string {
    return header || t('import.columnNumber', { number: index + 1 });
  }

  function describeMatch(field: ImportField): string {
    const column = columns.find(({ index }) => index === mapping[field]?.[0]);
    if (column) return getColumnName(column);
    return t(REQUIRED_FIELDS.includes(field) ? 'import.chooseColumn' : 'import.noColumn');
  }

  function editField(field: ImportField): void {
    setEditedField(field);
    setIsSheetOpen(true);
  }

  function chooseColumn(index: number | null): void {
    setIsSheetOpen(false);
    onChange({ mapping: assignColumn(mapping, editedField, index) });
  }

  const unusedNames = joinFacts(unusedColumns.map(getColumnName));
  return (
    <Section
      title={t('import.columns')}
      footer={unusedNames && t('import.unusedColumns', { columns: unusedNames })}
    >
      <RowGroup>
        <SwitchRow
          label={t('import.hasHeader')}
          isOn={hasHeader}
          onChange={(isOn) => onChange({ hasHeader: isOn })}
        />
        {fields.map((field) => (
          <ListRow
            key={field}
            label={getFieldLabel(t, field)}
            value={describeMatch(field)}
            trailingIcon="expand"
            onPress={() => editField(field)}
          />
        ))}
        {fields.length < IMPORT_FIELDS.length && (
          <ListRow
            label={t('import.showMore')}
            color="accent"
            onPress={() => setShowsAllFields(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={getFieldLabel(t, editedField)}
        subtitle={t('import.columnQuestion')}
      >
        <RowGroup>
          {!REQUIRED_FIELDS.includes(editedField) && (
            <ListRow
              label={t('import.noColumn')}
              isSelected={!mapping[editedField]}
              onPress={() => chooseColumn(null)}
            />
          )}
          {columns.map((column) => (
            <ListRow
              key={column.index}
              label={getColumnName(column)}
              detail={joinFacts(column.examples)}
              isSelected={mapping[editedField]?.[0] === column.index}
              onPress={() => chooseColumn(column.index)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </Section>
  );
}
