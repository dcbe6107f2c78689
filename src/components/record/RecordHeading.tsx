import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { isDraft, type VinylRecord } from '@/domain/record';
import { describePressing, getRecordTitle } from '@/i18n/recordText';
import { space } from '@/theme/layout';

const MAX_LARGE_TITLE_LENGTH = 40;

export function RecordHeading({ record }: { record: VinylRecord }): ReactElement {
  const { t } = useTranslation();
  const title = getRecordTitle(record);
  return (
    <View style={styles.heading}>
      <AppText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'recordTitle'}
        isCentered
        selectable
      >
        {title}
      </AppText>
      {record.artist ? (
        <AppText variant="rowTitle" color="accent" isCentered selectable>
          {record.artist}
        </AppText>
      ) : null}
      {!isDraft(record) && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {describePressing(t, record)}
        </AppText>
      )}
      {record.kind === 'wishlist' && (
        <View style={styles.badge}>
          <Badge icon="wishlist" label={t('tabs.wishlist')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs, marginTop: space.xl, marginBottom: space.lg },
  badge: { alignItems: 'center', marginTop: space.xs },
});
