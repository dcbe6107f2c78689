import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup, Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DRAW_MODES } from '@/domain/draw';
import { LANGUAGES } from '@/i18n/languages';
import { useFeedback, useStores } from '@/stores/hooks';
import type { Settings } from '@/stores/settingsStore';

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const { playHaptic } = useFeedback();
  const { language, isHapticsEnabled, defaultMode } = useStore(settings);

  function changeSettings(changes: Partial<Settings>): void {
    settings.setState(changes);
    playHaptic('selection');
  }

  return (
    <>
      <Section title={t('settings.general')}>
        <RowGroup>
          <ListRow
            icon="language"
            label={t('language.title')}
            value={language ? LANGUAGES[language].name : t('language.device')}
            trailingIcon="forward"
            onPress={() => router.push('/language')}
          />
          <SwitchRow
            icon="haptics"
            label={t('settings.haptics')}
            isOn={isHapticsEnabled}
            onChange={(isOn) => changeSettings({ isHapticsEnabled: isOn })}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.defaultMode')}>
        <View role="radiogroup" aria-label={t('settings.defaultMode')}>
          <RowGroup>
            {DRAW_MODES.map((mode) => (
              <ListRow
                key={mode}
                icon={mode === 'fair' ? 'draw' : 'filters'}
                label={t(`draw.modes.${mode}`)}
                detail={t(`settings.modeDetails.${mode}`)}
                isSelected={mode === defaultMode}
                onPress={() => changeSettings({ defaultMode: mode })}
              />
            ))}
          </RowGroup>
        </View>
      </Section>
    </>
  );
}
