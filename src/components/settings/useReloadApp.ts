import { useTranslation } from 'react-i18next';

import { useFeedback, useStores } from '@/stores/hooks';

/** Returns the function that reloads the app once the settings have reached the storage. */
export function useReloadApp(): () => void {
  const { t } = useTranslation();
  const { settings, services } = useStores();
  const { showError } = useFeedback();

  async function saveAndReload(): Promise<void> {
    // The persist middleware returns the promise of its write, which `StoreApi` types as void.
    await Promise.resolve(settings.setState({}));
    await services.localization.reloadApp();
  }

  return () => void saveAndReload().catch(() => showError(t('language.reloadFailed')));
}
