import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { VinylRecord } from '@/domain/record';
import { DISCOGS_DATA_NOTICE, getReleasePageUrl } from '@/services/lookup/providers';
import { MIN_TARGET_SIZE, space } from '@/theme/layout';

interface SourceCreditProps {
  record: Pick<VinylRecord, 'source' | 'sourceId'>;
}

/** Names the source of a record's details and links to the release there. */
export function SourceCredit({ record }: SourceCreditProps): ReactElement | null {
  const { t } = useTranslation();
  const { source, sourceId } = record;
  if (source === 'manual' || sourceId === null) return null;

  const text = source === 'fallback' ? DISCOGS_DATA_NOTICE : t('lookup.primaryCredit');
  return (
    <Touchable
      role="link"
      aria-label={text}
      onPress={() => void Linking.openURL(getReleasePageUrl(source, sourceId))}
      style={styles.link}
    >
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <Icon name="externalLink" size={14} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flexShrink: 1 },
});
