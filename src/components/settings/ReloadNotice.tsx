import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/stores/hooks';

import { useReloadApp } from './useReloadApp';

/** Renders nothing while the layout direction matches the language. */
export function ReloadNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isReloadNeeded = useStore(useStores().locale, (state) => state.isReloadNeeded);
  const reloadApp = useReloadApp();
  if (!isReloadNeeded) return null;

  return (
    <Notice icon="language" title={t('language.reloadTitle')} message={t('language.reloadBody')}>
      <Button label={t('language.reload')} size="compact" onPress={reloadApp} />
    </Notice>
  );
}
