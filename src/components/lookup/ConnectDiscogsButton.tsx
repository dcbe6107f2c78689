import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useStores } from '@/stores/hooks';

/** Shown where a lookup found nothing, unless Discogs already has a working token. */
export function ConnectDiscogsButton({ size }: Pick<ButtonProps, 'size'>): ReactElement | null {
  const { t } = useTranslation();
  const status = useStore(useStores().discogs, (state) => state.status);
  if (status === 'connected') return null;
  return (
    <Button
      label={t('discogs.connect')}
      variant="secondary"
      size={size}
      onPress={() => router.push('/discogs')}
    />
  );
}
