import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { RecordRow } from '@/components/ui/RecordRow';
import { useBottomPadding } from '@/components/ui/Screen';
import { findRecord } from '@/domain/collection';
import type { Draw } from '@/domain/draw';
import { useCollection, useFormats, useNow } from '@/stores/hooks';
import { space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

function RecentPick({ draw }: { draw: Draw }): ReactElement | null {
  const { formatTimeAgo } = useFormats();
  const now = useNow();
  const record = useCollection((snapshot) => findRecord(snapshot, draw.recordId));
  const isCurrent = useCollection((snapshot) => snapshot.currentDraw?.id === draw.id);
  if (!record || record.deletedAt !== null) return null;
  return (
    <RecordRow
      record={record}
      detail={formatTimeAgo(draw.drawnAt, now)}
      isSelected={isCurrent}
      onPress={() => router.push(`/record/${record.id}`)}
    />
  );
}

/** The column beside the pick in a wide window. */
export function RecentPicks(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + space.xxl;
  const paddingBottom = useBottomPadding();
  const draws = useCollection((snapshot) => snapshot.recentDraws).filter((draw) => !draw.undone);

  return (
    <View style={[styles.column, { paddingTop }]}>
      <AppText role="heading" variant="sheetTitle" style={styles.text}>
        {t('draw.recentPicks')}
      </AppText>
      {draws.length === 0 && (
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {t('draw.noRecentPicks')}
        </AppText>
      )}
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom }]}>
        {draws.map((draw) => (
          <RecentPick key={draw.id} draw={draw} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { gap: space.md, width: 320, borderStartWidth: 1, borderColor: colors.separator },
  text: { marginHorizontal: space.xl },
  list: { paddingHorizontal: space.md },
}));
