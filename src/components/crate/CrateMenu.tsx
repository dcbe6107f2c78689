import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useFormats } from '@/stores/hooks';

import { useCrateSections } from './useCrateSections';

/** A component of its own, so that the counts are computed only while the sheet is open. */
function SectionRows({ onOpen }: { onOpen: (href: Href) => void }): ReactElement {
  const { formatNumber } = useFormats();
  return (
    <RowGroup>
      {useCrateSections().map(({ name, href, icon, label, count }) => (
        <ListRow
          key={name}
          icon={icon}
          label={label}
          value={count > 0 ? formatNumber(count) : undefined}
          trailingIcon="forward"
          onPress={() => onOpen(href)}
        />
      ))}
    </RowGroup>
  );
}

export function CrateMenu({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('crate.sectionsTitle')}>
      <SectionRows onOpen={openScreen} />
      <RowGroup>
        <ListRow
          icon="import"
          label={t('common.importCollection')}
          trailingIcon="forward"
          onPress={() => openScreen('/import')}
        />
      </RowGroup>
    </Sheet>
  );
}
