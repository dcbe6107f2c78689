import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { BlankCover } from '@/components/ui/CoverWithDisc';
import { StateMessage } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { RowGroup } from '@/components/ui/Section';
import { space } from '@/theme/layout';

const PRODUCT_NAMES = { discogs: 'Discogs', clz: 'CLZ Music', sleevepick: 'Sleevepick' };

export function ImportStart({ onChooseFile }: { onChooseFile: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('import.title')} leading="back" />}
      footer={<Button label={t('import.chooseFile')} icon="document" onPress={onChooseFile} />}
    >
      <View style={styles.introduction}>
        <BlankCover size={116} icon="import" />
        <StateMessage title={t('import.startTitle')} message={t('import.startBody')} />
      </View>
      <RowGroup>
        <ListRow icon="disc" label={PRODUCT_NAMES.discogs} detail={t('import.sources.discogs')} />
        <ListRow icon="crate" label={PRODUCT_NAMES.clz} detail={t('import.sources.clz')} />
        <ListRow
          icon="grid"
          label={t('import.sources.spreadsheetName')}
          detail={t('import.sources.spreadsheet')}
        />
        <ListRow
          icon="draw"
          label={PRODUCT_NAMES.sleevepick}
          detail={t('import.sources.sleevepick')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: space.xxl, paddingTop: space.lg },
});
