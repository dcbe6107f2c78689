import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { OpenDuplicateGroup } from '@/domain/duplicateDetector';
import { getMatchReason } from '@/domain/duplicateKeys';
import { describeRecord } from '@/i18n/recordText';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { MergePreview } from './MergePreview';
import { RecordColumns } from './RecordColumns';
import { ResolutionButtons } from './ResolutionButtons';
import { useDuplicateResolution } from './useDuplicateResolution';

export function DuplicateGroupCard({ group }: { group: OpenDuplicateGroup }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const resolution = useDuplicateResolution(group.map((record) => record.id));
  const reason = getMatchReason(group);
  const [oldestRecord] = group;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon name={reason === 'barcode' ? 'barcode' : 'duplicate'} size={18} color="accent" />
        <AppText role="heading" variant="secondaryStrong" color="accent" style={styles.reason}>
          {t(`duplicates.reasons.${reason}`)}
        </AppText>
      </View>
      <RecordColumns records={group} />
      <MergePreview records={group} />
      <ResolutionButtons
        keepLabel={t('duplicates.notDuplicate')}
        recordDescription={oldestRecord && describeRecord(t, oldestRecord)}
        isDisabled={resolution.isResolving}
        onKeep={resolution.markGroupNotDuplicate}
        onMerge={resolution.mergeGroup}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: space.lg,
    marginBottom: space.lg,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flexShrink: 1 },
}));
