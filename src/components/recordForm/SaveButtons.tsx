import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { space } from '@/theme/layout';

import type { NextStep } from './useRecordSave';

interface SaveButtonsProps {
  canScanNext: boolean;
  isDisabled: boolean;
  onSave: (next: NextStep) => void;
}

export function SaveButtons({ canScanNext, isDisabled, onSave }: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={t('form.save')}
        variant={canScanNext ? 'secondary' : 'primary'}
        isDisabled={isDisabled}
        onPress={() => onSave('done')}
        style={styles.button}
      />
      {canScanNext && (
        <Button
          label={t('form.saveAndScanNext')}
          isDisabled={isDisabled}
          onPress={() => onSave('scanNext')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
