import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { useBottomPadding } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { findRecord } from '@/domain/collection';
import type { RecordKind } from '@/domain/record';
import { useCollection, useStores } from '@/stores/hooks';
import { MAX_CONTENT_WIDTH, radius, SCREEN_MARGIN, space } from '@/theme/layout';
import { createThemedStyles } from '@/theme/useTheme';

import { openRecordForm } from './addRoutes';
import { ScanOutcomeCard } from './ScanOutcomeCard';

interface ScannerPanelProps {
  kind: RecordKind;
  /** Shown below the outcome. */
  children?: ReactNode;
}

/** The foot of the scanner: the last scan's outcome and the ways to add without a barcode. */
export function ScannerPanel({ kind, children }: ScannerPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const outcome = useStore(useStores().scan, (state) => state.outcome);
  const record = useCollection((snapshot) => outcome && findRecord(snapshot, outcome.recordId));

  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <View style={styles.content}>
        {outcome && record?.deletedAt === null && (
          <ScanOutcomeCard outcome={outcome} record={record} kind={kind} />
        )}
        {children}
        <Section title={t('scanner.noBarcode')}>
          <View style={styles.buttons}>
            <Button
              label={t('releaseSearch.action')}
              icon="search"
              variant="secondary"
              onPress={() => router.push({ pathname: '/add/search', params: { kind } })}
              style={styles.button}
            />
            <Button
              label={t('scanner.typeItIn')}
              variant="secondary"
              onPress={() => openRecordForm({ kind })}
              style={styles.button}
            />
          </View>
        </Section>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -radius.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignSelf: 'center', gap: space.xl, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
