import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function GoToCrateButton(): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('detail.goToCrate')} onPress={() => router.dismissTo('/crate')} />;
}
