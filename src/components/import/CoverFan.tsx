import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoverImage, type CoverRecord } from '@/components/ui/CoverImage';
import { CoverWithDisc } from '@/components/ui/CoverWithDisc';
import { radius, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

const FAN_SIZE = 3;
const ROTATION_STEP_DEGREES = 7;

interface CoverFanProps {
  records: readonly CoverRecord[];
  size: number;
}

/** The first covers of `records`, overlapping, with the disc behind the front one. Decorative. */
export function CoverFan({ records, size }: CoverFanProps): ReactElement {
  const styles = useStyles();
  const [frontRecord, ...backRecords] = records.slice(0, FAN_SIZE);
  return (
    <View aria-hidden style={styles.fan}>
      {backRecords.reverse().map((record, index) => {
        const rotate = `${(index - backRecords.length) * ROTATION_STEP_DEGREES}deg`;
        return (
          <View
            key={record.id}
            style={[styles.backCover, { marginEnd: -size * 0.55, transform: [{ rotate }] }]}
          >
            <CoverImage record={record} size={size * 0.88} />
          </View>
        );
      })}
      {frontRecord && (
        <CoverWithDisc size={size}>
          <CoverImage record={frontRecord} size={size} />
        </CoverWithDisc>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fan: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    paddingVertical: space.md,
  },
  backCover: { borderRadius: radius.cover, boxShadow: `0 6px 16px ${colors.shadow}` },
}));
