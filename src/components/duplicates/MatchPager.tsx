import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useFeedback } from '@/stores/hooks';

interface MatchPagerProps {
  index: number;
  matchCount: number;
  onChange: (index: number) => void;
}

export function MatchPager({ index, matchCount, onChange }: MatchPagerProps): ReactElement {
  const { t } = useTranslation();
  const { announce } = useFeedback();

  function describePosition(matchIndex: number): string {
    return t('duplicates.matchPosition', { position: matchIndex + 1, total: matchCount });
  }

  function showMatch(matchIndex: number): void {
    onChange(matchIndex);
    announce(describePosition(matchIndex));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        variant="plain"
        label={t('duplicates.previousMatch')}
        isDisabled={index === 0}
        onPress={() => showMatch(index - 1)}
      />
      <AppText variant="secondaryStrong" isCentered style={styles.position}>
        {describePosition(index)}
      </AppText>
      <IconButton
        icon="forward"
        variant="plain"
        label={t('duplicates.nextMatch')}
        isDisabled={index === matchCount - 1}
        onPress={() => showMatch(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1 },
});
