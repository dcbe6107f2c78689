import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui/BackButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import type { VinylRecord } from '@/domain/record';

import { useRecordActions } from './useRecordActions';

interface DeleteRowProps {
  record: VinylRecord;
  shouldGoBack: boolean;
}

export function DeleteRow({ record, shouldGoBack }: DeleteRowProps): ReactElement {
  const { t } = useTranslation();
  const { deleteRecord } = useRecordActions();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function handleDelete(): Promise<void> {
    setIsDeleting(true);
    const isStored = await deleteRecord(record);
    setIsDeleting(false);
    // The user can leave the screen during the write.
    if (isStored && shouldGoBack && navigation.isFocused()) goBack();
  }

  return (
    <RowGroup>
      <ListRow
        icon="delete"
        color="error"
        label={t('recordActions.delete')}
        isDisabled={isDeleting}
        onPress={() => void handleDelete()}
      />
    </RowGroup>
  );
}
