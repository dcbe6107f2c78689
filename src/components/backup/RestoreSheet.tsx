import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { BackupPreview } from '@/stores/backupStore';
import { useCollection, useFormats, useStores } from '@/stores/hooks';
import { space } from '@/theme/layout';

import { describeBackupError } from './backupText';
import { RestoreComparison } from './RestoreComparison';
import { useCollectionSummary } from './useCollectionSummary';

function RestoreConfirmation({ preview }: { preview: BackupPreview }): ReactElement {
  const { t } = useTranslation();
  const { backup, account } = useStores();
  const { activity, prompt, confirmRestore, closePrompt } = useStore(backup);
  const isSignedIn = useStore(account, (state) => state.status === 'signedIn');
  const hasRecords = useCollection((snapshot) => snapshot.recordsById.size > 0);
  const isDestructive = hasRecords || isSignedIn;
  const isRestoring = activity === 'restoring';
  const confirmLabel = isDestructive ? t('backup.replace') : t('backup.restore');

  return (
    <>
      <RestoreComparison current={useCollectionSummary()} restored={preview.summary} />
      {isSignedIn && (
        <Notice
          icon="warning"
          title={t('backup.accountWarningTitle')}
          message={t('backup.accountWarning')}
        />
      )}
      {hasRecords && !isSignedIn && (
        <AppText variant="secondary" color="textSecondary">
          {t('backup.replaceWarning')}
        </AppText>
      )}
      {prompt.error !== null && (
        <Notice
          tone="error"
          title={t('backup.restoreFailed')}
          message={describeBackupError(t, prompt.error, 'storage')}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={isRestoring ? t('backup.restoring') : confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isRestoring}
          onPress={() => void confirmRestore()}
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isDisabled={isRestoring}
          onPress={closePrompt}
        />
      </View>
    </>
  );
}

/** Shows what the backup opened through the backup store holds and asks, or why it was refused. */
export function RestoreSheet(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { prompt, isPromptOpen, closePrompt } = useStore(useStores().backup);
  const { preview, error } = prompt;

  if (!preview) {
    return (
      <Sheet isOpen={isPromptOpen} title={t('backup.refusedTitle')} onClose={closePrompt}>
        <Notice
          tone="error"
          title={describeBackupError(t, error, 'unreadable')}
          message={t('backup.nothingChanged')}
        />
        <Button label={t('common.done')} variant="secondary" onPress={closePrompt} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isPromptOpen}
      title={preview.isRollback ? t('backup.rollback.confirmTitle') : t('backup.confirmTitle')}
      subtitle={t('backup.savedAt', { date: formatDate(preview.exportedAt, 'dateAndTime') })}
      onClose={closePrompt}
    >
      <RestoreConfirmation preview={preview} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
