import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/theme/layout';

interface ResolutionButtonsProps {
  keepLabel: string;
  /** Added to the buttons' names where they repeat in a list. */
  recordDescription?: string;
  isDisabled?: boolean;
  onKeep: () => void;
  onMerge: () => void;
}

export function ResolutionButtons({
  keepLabel,
  recordDescription,
  isDisabled,
  onKeep,
  onMerge,
}: ResolutionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const getName = (label: string): string => [label, recordDescription].filter(Boolean).join(', ');
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={keepLabel}
        accessibilityLabel={getName(keepLabel)}
        isDisabled={isDisabled}
        onPress={onKeep}
        style={styles.button}
      />
      <Button
        icon="merge"
        label={t('duplicates.merge')}
        accessibilityLabel={getName(t('duplicates.merge'))}
        isDisabled={isDisabled}
        onPress={onMerge}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
