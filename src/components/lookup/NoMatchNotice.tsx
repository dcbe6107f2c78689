import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { LookupResult } from '@/services/lookup/ReleaseFinder';

import { ConnectDiscogsButton } from './ConnectDiscogsButton';
import { describeFailures } from './lookupText';
import { useDiscogsConnected } from './useDiscogsConnected';

interface NoMatchNoticeProps {
  result: LookupResult;
  onRetry: () => void;
  /** Further compact buttons. */
  children?: ReactNode;
}

/** Says why a barcode lookup has no release, and offers what may help. */
export function NoMatchNotice({ result, onRetry, children }: NoMatchNoticeProps): ReactElement {
  const { t } = useTranslation();
  useDiscogsConnected(onRetry);
  const hasFailed = result.failures.length > 0;
  const retryButton = (
    <Button label={t('common.tryAgain')} variant="secondary" size="compact" onPress={onRetry} />
  );

  if (result.isOffline) {
    return (
      <Notice icon="offline" title={t('lookup.offline')} message={t('lookup.offlineBody')}>
        {retryButton}
        {children}
      </Notice>
    );
  }
  return (
    <Notice
      icon={hasFailed ? 'warning' : 'search'}
      title={t('lookup.notFound')}
      message={hasFailed ? describeFailures(t, result.failures) : t('lookup.unknownBarcode')}
    >
      {retryButton}
      <ConnectDiscogsButton size="compact" />
      {children}
    </Notice>
  );
}
