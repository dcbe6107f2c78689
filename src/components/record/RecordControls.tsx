import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { INDEFINITE_EXCLUSION, isExcluded } from '@/domain/exclusion';
import type { VinylRecord } from '@/domain/record';
import { useFormats, useNow } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { ActionTile } from './ActionTile';
import { ExclusionSheet } from './ExclusionSheet';
import { useRecordActions } from './useRecordActions';

/** The row of actions under a record's title, and its exclusion while it has one. */
export function RecordControls({ record }: { record: VinylRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const actions = useRecordActions();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isInCrate = record.kind === 'crate';
  const excludedUntil = isInCrate && isExcluded(record, now) ? record.excludedUntil : null;

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon={record.favorite ? 'heartFilled' : 'heart'}
          iconColor={record.favorite ? 'favorite' : 'textPrimary'}
          label={t('record.badges.favorite')}
          isChecked={record.favorite}
          onPress={() => void actions.toggleFavorite(record)}
        />
        {isInCrate && (
          <ActionTile
            icon={excludedUntil ? 'play' : 'excluded'}
            label={excludedUntil ? t('recordActions.clearExclusion') : t('recordActions.exclude')}
            onPress={() =>
              excludedUntil ? void actions.clearExclusion(record) : setIsSheetOpen(true)
            }
          />
        )}
        <ActionTile
          icon={isInCrate ? 'wishlist' : 'crate'}
          label={isInCrate ? t('detail.toWishlist') : t('recordActions.moveToCrate')}
          onPress={() => void (isInCrate ? actions.moveToWishlist : actions.moveToCrate)(record)}
        />
      </View>
      {excludedUntil && (
        <RowGroup>
          <ListRow
            icon="excluded"
            color="accent"
            label={
              excludedUntil === INDEFINITE_EXCLUSION
                ? t('exclusions.excludedIndefinitely')
                : t('exclusions.excludedUntil', { date: formatDate(excludedUntil, 'date') })
            }
            trailingIcon="forward"
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      )}
      <ExclusionSheet record={record} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
