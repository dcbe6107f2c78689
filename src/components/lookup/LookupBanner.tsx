import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { RecordKind } from '@/domain/record';

import { MatchNotice } from './MatchNotice';
import { NoMatchNotice } from './NoMatchNotice';
import { SaveDraftButton } from './SaveDraftButton';
import type { FormLookup } from './useFormLookup';

interface LookupBannerProps {
  kind: RecordKind;
  barcode?: string;
  lookup: FormLookup;
}

/** The state of the lookup, above a form that stays usable throughout. */
export function LookupBanner({ kind, barcode, lookup }: LookupBannerProps): ReactElement {
  const { t } = useTranslation();
  const { search, selection, lookUpBarcode } = lookup;

  if (selection.release) {
    return (
      <MatchNotice
        release={selection.release}
        releases={search.result?.releases ?? [selection.release]}
        isLoadingDetails={selection.isLoadingDetails}
        onSelect={(release) => void selection.selectRelease(release)}
      />
    );
  }
  if (search.isCancelled) {
    return (
      <Notice title={t('lookup.stopped')}>
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          size="compact"
          onPress={lookUpBarcode}
        />
      </Notice>
    );
  }
  if (search.result?.releases.length === 0) {
    const { isOffline, failures } = search.result;
    return (
      <NoMatchNotice result={search.result} onRetry={lookUpBarcode}>
        {barcode && (isOffline || failures.length > 0) ? (
          <SaveDraftButton barcode={barcode} kind={kind} />
        ) : null}
      </NoMatchNotice>
    );
  }
  return (
    <Notice isBusy title={t('lookup.searching', { barcode })}>
      <Button
        label={t('lookup.stop')}
        variant="secondary"
        size="compact"
        onPress={search.cancelSearch}
      />
    </Notice>
  );
}
