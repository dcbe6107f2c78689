import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoverDropTarget } from '@/components/tablet/CoverDropTarget';
import { CoverImage } from '@/components/ui/CoverImage';
import { CoverWithDisc } from '@/components/ui/CoverWithDisc';
import type { VinylRecord } from '@/domain/record';
import { radius } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

interface RecordCoverProps {
  record: VinylRecord;
  size: number;
  hasDisc: boolean;
}

export function RecordCover({ record, size, hasDisc }: RecordCoverProps): ReactElement {
  const styles = useStyles();
  const image = <CoverImage record={record} size={size} />;
  const cover =
    record.deletedAt === null ? <CoverDropTarget record={record}>{image}</CoverDropTarget> : image;
  return (
    <View style={styles.centered}>
      {hasDisc ? (
        <CoverWithDisc size={size}>{cover}</CoverWithDisc>
      ) : (
        <View style={styles.shadow}>{cover}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignSelf: 'center' },
  shadow: { borderRadius: radius.cover, boxShadow: `0 10px 28px ${colors.shadow}` },
}));
