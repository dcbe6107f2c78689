import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** Goes to Draw when a link opened the app on this screen and there is nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ kind = 'back' }: { kind?: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={kind} label={t(`common.${kind}`)} onPress={goBack} />;
}
