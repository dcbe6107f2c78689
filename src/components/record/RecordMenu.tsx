import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { isExcluded } from '@/domain/exclusion';
import type { VinylRecord } from '@/domain/record';
import { useNow } from '@/stores/hooks';

import { ExclusionOptions } from './ExclusionOptions';
import { useRecordActions } from './useRecordActions';

interface RecordMenuProps {
  record: VinylRecord;
  onClose: () => void;
}

/** The content of `RecordActionsSheet`. Each opening mounts it anew, on the list of actions. */
export function RecordMenu({ record, onClose }: RecordMenuProps): ReactElement {
  const { t } = useTranslation();
  const actions = useRecordActions();
  const now = useNow();
  const [isChoosingExclusion, setIsChoosingExclusion] = useState(false);
  const isInCrate = record.kind === 'crate';

  function runAction(action: (record: VinylRecord) => unknown): void {
    onClose();
    action(record);
  }

  if (isChoosingExclusion) {
    return (
      <ExclusionOptions onSelect={(until) => runAction(() => actions.exclude(record, until))} />
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow
          icon={record.favorite ? 'heartFilled' : 'heart'}
          label={record.favorite ? t('recordActions.removeFavorite') : t('record.badges.favorite')}
          onPress={() => runAction(actions.toggleFavorite)}
        />
        {isInCrate &&
          (isExcluded(record, now) ? (
            <ListRow
              icon="play"
              label={t('recordActions.clearExclusion')}
              onPress={() => runAction(actions.clearExclusion)}
            />
          ) : (
            <ListRow
              icon="excluded"
              label={t('recordActions.exclude')}
              trailingIcon="forward"
              onPress={() => setIsChoosingExclusion(true)}
            />
          ))}
        <ListRow
          icon={isInCrate ? 'wishlist' : 'crate'}
          label={isInCrate ? t('recordActions.moveToWishlist') : t('recordActions.moveToCrate')}
          onPress={() => runAction(isInCrate ? actions.moveToWishlist : actions.moveToCrate)}
        />
        <ListRow
          icon="edit"
          label={t('recordActions.edit')}
          onPress={() => runAction(() => router.push(`/edit/${record.id}`))}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="delete"
          color="error"
          label={t('recordActions.delete')}
          onPress={() => runAction(actions.deleteRecord)}
        />
      </RowGroup>
    </>
  );
}
