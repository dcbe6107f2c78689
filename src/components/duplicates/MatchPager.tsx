import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface MatchPagerProps {
  index: number;
  matchCount: number;
  onChange: (index: number) => void;
}

export function MatchPager({ index, matchCount, onChange }: MatchPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        variant="plain"
        label={t('duplicates.previousMatch')}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <AppText aria-live="polite" variant="secondaryStrong" isCentered style={styles.position}>
        {t('duplicates.matchPosition', { position: index + 1, total: matchCount })}
      </AppText>
      <IconButton
        icon="forward"
        variant="plain"
        label={t('duplicates.nextMatch')}
        isDisabled={index === matchCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
