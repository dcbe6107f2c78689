import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStores } from '@/stores/hooks';
import { MIN_TARGET_SIZE, space } from '@/theme/layout';

import { useSyncSummary } from './useSyncSummary';

/** The foot of the sidebar. `isCompact` puts the icon above the text. */
export function SyncStatusLine({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const status = useStore(useStores().account, (state) => state.status);
  const summary = useSyncSummary();
  if (status === 'unavailable') return null;

  const linesByStatus = {
    signedIn: summary,
    signedOut: { icon: 'cloudOff', color: 'textSecondary', title: t('account.signIn') },
    expired: { icon: 'cloudOff', color: 'error', title: t('account.signInAgain') },
  } as const;
  const { icon, color, title } = linesByStatus[status];
  return (
    <Touchable
      aria-label={title}
      onPress={() =>
        status === 'signedIn' ? router.dismissTo('/settings') : router.push('/sign-in')
      }
      style={[styles.line, !isCompact && styles.row]}
    >
      <Icon name={icon} size={18} color={color === 'error' ? color : 'textSecondary'} />
      <AppText
        variant={isCompact ? 'smallLabel' : 'caption'}
        color="textSecondary"
        isCentered={isCompact}
        style={styles.text}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', gap: space.xs, minHeight: MIN_TARGET_SIZE },
  row: { flexDirection: 'row', gap: space.sm },
  text: { flexShrink: 1 },
});
