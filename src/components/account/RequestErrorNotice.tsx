import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { describeApiError } from '@/i18n/syncText';
import { hasErrorCode } from '@/services/sync/ApiError';

export function RequestErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (error === null) return null;
  const icon = hasErrorCode(error, 'offline') ? 'offline' : undefined;
  return <Notice tone="error" icon={icon} title={describeApiError(t, error)} />;
}
