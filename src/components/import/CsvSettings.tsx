import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { CsvOptions } from '@/domain/import/csv';
import { RECORD_KINDS } from '@/domain/record';
import type { ImportPreview } from '@/services/files/readImportFile';

interface CsvSettingsProps {
  options: CsvOptions;
  preview: ImportPreview;
  onChange: (changes: Partial<CsvOptions>) => void;
}

/** Asks only the questions that this file leaves open. */
export function CsvSettings({ options, preview, onChange }: CsvSettingsProps): ReactElement | null {
  const { t } = useTranslation();
  const hasOtherMedia =
    options.includesOtherMedia || preview.skippedRows.some((row) => row.reason === 'otherMedium');
  const hasKindChoice = !options.mapping.kind;

  if (!hasKindChoice && !hasOtherMedia) return null;

  return (
    <Section title={hasKindChoice ? t('import.addTo') : undefined}>
      {hasKindChoice && (
        <SegmentedControl
          label={t('import.addTo')}
          options={RECORD_KINDS.map((kind) => ({ value: kind, label: t(`tabs.${kind}`) }))}
          value={options.defaultKind}
          onChange={(defaultKind) => onChange({ defaultKind })}
        />
      )}
      {hasOtherMedia && (
        <RowGroup>
          <SwitchRow
            label={t('import.includeOtherMedia')}
            isOn={options.includesOtherMedia}
            onChange={(includesOtherMedia) => onChange({ includesOtherMedia })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
