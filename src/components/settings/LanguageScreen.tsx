import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup, Section } from '@/components/ui/Section';
import { LANGUAGE_CODES, LANGUAGES, resolveLanguage, type Language } from '@/i18n/languages';
import { useFeedback, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { ReloadNotice } from './ReloadNotice';
import { useReloadApp } from './useReloadApp';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings, locale, services } = useStores();
  const { playHaptic } = useFeedback();
  const selectedLanguage = useStore(settings, (state) => state.language);
  const reloadApp = useReloadApp();
  const [isReloadOpen, setIsReloadOpen] = useState(false);
  const deviceLanguage = resolveLanguage(services.localization.getLanguageTags());

  function selectLanguage(language: Language | null): void {
    playHaptic('selection');
    settings.setState({ language });
    setIsReloadOpen(locale.getState().isReloadNeeded);
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('language.title')} leading="back" />}>
      <ReloadNotice />
      <View role="radiogroup" aria-label={t('language.title')} style={styles.groups}>
        <Section footer={t('language.machineTranslated')}>
          <RowGroup>
            <ListRow
              label={t('language.device')}
              detail={LANGUAGES[deviceLanguage].name}
              isSelected={selectedLanguage === null}
              onPress={() => selectLanguage(null)}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          {LANGUAGE_CODES.map((code) => (
            <ListRow
              key={code}
              label={LANGUAGES[code].name}
              isSelected={selectedLanguage === code}
              onPress={() => selectLanguage(code)}
            />
          ))}
        </RowGroup>
      </View>
      <ConfirmSheet
        isOpen={isReloadOpen}
        title={t('language.reloadTitle')}
        message={t('language.reloadBody')}
        confirmLabel={t('language.reload')}
        cancelLabel={t('language.later')}
        onConfirm={() => {
          setIsReloadOpen(false);
          reloadApp();
        }}
        onCancel={() => setIsReloadOpen(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ groups: { gap: space.xxl } });
