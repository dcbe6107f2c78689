import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { MonthItem } from '@/domain/history';
import { useFormats } from '@/stores/hooks';
import { SCREEN_MARGIN, space } from '@/theme/layout';

const MAX_MONTH_SCALE = 1.2;

export function MonthHeading({ month }: { month: MonthItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="display" color="outline" maxFontSizeMultiplier={MAX_MONTH_SCALE}>
        {formatDate(month.start, 'monthAndYear')}
      </AppText>
      <AppText variant="overline" color="textSecondary">
        {t('history.playCount', { count: month.playCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: space.md, paddingBottom: space.xs },
});
