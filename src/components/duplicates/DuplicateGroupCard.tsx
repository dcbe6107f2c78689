import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { OpenDuplicateGroup } from '@/domain/duplicateDetector';
import { getMatchReason } from '@/domain/duplicateKeys';
import { describeRecord } from '@/i18n/recordText';
import { radius, SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { MergePreview } from './MergePreview';
import { RecordColumns } from './RecordColumns';
import { ResolutionButtons } from './ResolutionButtons';
import type { ResolutionActions } from './useResolutionActions';

interface DuplicateGroupCardProps {
  group: OpenDuplicateGroup;
  actions: ResolutionActions;
}

export function DuplicateGroupCard({ group, actions }: DuplicateGroupCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const recordIds = group.map((record) => record.id);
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
        onKeep={() => actions.markGroupNotDuplicate(recordIds)}
        onMerge={() => actions.mergeGroup(recordIds)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: space.lg,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: space.lg,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  reason: { flexShrink: 1 },
}));
