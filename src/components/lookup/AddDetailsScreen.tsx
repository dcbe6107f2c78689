import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewRecordForm } from '@/components/recordForm/NewRecordForm';
import type { VinylRecord } from '@/domain/record';
import { getRecordFields } from '@/domain/release';
import { useFeedback, useStores } from '@/stores/hooks';

import { openRecord, returnToScanner, returnToTabs, useAddParameters } from './addRoutes';
import { LookupBanner } from './LookupBanner';
import { useFormLookup } from './useFormLookup';

/** The form for a new record, prefilled by a scan or a search result, or empty. */
export function AddDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { scan } = useStores();
  const { showToast } = useFeedback();
  const parameters = useAddParameters();
  const { kind, barcode, artist = '', title = '', catalogNo = null } = parameters;
  const lookup = useFormLookup(parameters);
  const { release, completeSavedRecord } = lookup.selection;

  function handleSaved(record: VinylRecord, next: 'done' | 'scanNext'): void {
    void completeSavedRecord(record);
    if (next === 'scanNext') {
      scan.getState().countAddedRecord(record.id);
      returnToScanner(kind);
      return;
    }
    returnToTabs();
    showToast({
      message: t(`lookup.saved.${record.kind}`, { title: record.title }),
      action: { label: t('lookup.open'), onPress: () => openRecord(record.id) },
    });
  }

  return (
    <NewRecordForm
      kind={kind}
      prefill={{
        ...(release ? getRecordFields(release) : { artist, title, catalogNo }),
        ...(barcode && { barcode }),
      }}
      banner={
        barcode || release ? (
          <LookupBanner kind={kind} barcode={barcode} lookup={lookup} />
        ) : undefined
      }
      canScanNext
      onSaved={handleSaved}
    />
  );
}
