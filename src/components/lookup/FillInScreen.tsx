import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { goBack } from '@/components/ui/BackButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { lacksCoverOrGenres } from '@/domain/release';
import { useCollection, useStores } from '@/stores/hooks';

import { FillInProgressView } from './FillInProgressView';
import { IllustratedMessage } from './IllustratedMessage';

export function FillInScreen(): ReactElement {
  const { t } = useTranslation();
  const { fillIn } = useStores();
  const progress = useStore(fillIn.progress);
  const records = useCollection((snapshot) => snapshot.records);
  const missingCount = records.filter(lacksCoverOrGenres).length;
  const { status } = progress;
  useEffect(() => fillIn.clearFinishedRun, [fillIn]);

  const buttons = {
    idle: { label: t('fillIn.start'), onPress: fillIn.startQueue },
    running: {
      label: t('fillIn.pause'),
      icon: 'pause',
      variant: 'secondary',
      onPress: fillIn.pauseQueue,
    },
    paused: { label: t('fillIn.resume'), icon: 'play', onPress: fillIn.startQueue },
    finished: {
      label: t('fillIn.restart', { count: missingCount }),
      onPress: fillIn.startQueue,
    },
  } satisfies Record<typeof status, ButtonProps>;
  const isComplete = missingCount === 0 && status !== 'running';

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('fillIn.title')} leading="back" />}
      footer={
        isComplete ? (
          <Button label={t('common.done')} onPress={goBack} />
        ) : (
          <Button {...buttons[status]} />
        )
      }
    >
      {status !== 'idle' ? (
        <FillInProgressView progress={progress} status={status} />
      ) : (
        <IllustratedMessage
          icon={isComplete ? 'check' : 'photo'}
          title={
            isComplete
              ? t('fillIn.completeTitle')
              : t('fillIn.missingCount', { count: missingCount })
          }
          message={t(isComplete ? 'fillIn.completeBody' : 'fillIn.intro')}
        />
      )}
    </ScrollScreen>
  );
}
