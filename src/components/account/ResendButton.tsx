import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RESEND_DELAY_MS } from '@/domain/signInCode';
import { useServices } from '@/stores/hooks';
import { MIN_TARGET_SIZE } from '@/theme/layout';

const SECOND_MS = 1000;

interface ResendButtonProps {
  sentTime: number;
  isBusy: boolean;
  onPress: () => void;
}

/** Counts down by the clock, because timers pause while the user is in their mail app. */
export function ResendButton({ sentTime, isBusy, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [time, setTime] = useState(sentTime);
  const elapsedMs = Math.max(0, time - sentTime);
  const remainingSeconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const interval = setInterval(() => setTime(clock().getTime()), SECOND_MS);
    return () => clearInterval(interval);
  }, [clock, isWaiting]);

  if (isWaiting) {
    return (
      <View style={styles.countdown}>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('signIn.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      label={t('signIn.resend')}
      variant="text"
      size="compact"
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
});
