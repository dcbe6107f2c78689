import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { SORT_DIRECTIONS, SORT_FIELDS, type SortDirection, type SortField } from '@/domain/sorting';
import { CRATE_VIEWS } from '@/stores/crateStores';
import { useFeedback, useStores } from '@/stores/hooks';

const FIELDS = {
  artist: { labelKey: 'record.fields.artist', scale: 'name', firstDirection: 'ascending' },
  title: { labelKey: 'record.fields.title', scale: 'name', firstDirection: 'ascending' },
  year: { labelKey: 'record.fields.year', scale: 'date', firstDirection: 'ascending' },
  createdAt: {
    labelKey: 'crate.sortFields.createdAt',
    scale: 'date',
    firstDirection: 'descending',
  },
  playCount: {
    labelKey: 'crate.sortFields.playCount',
    scale: 'plays',
    firstDirection: 'descending',
  },
} as const satisfies Record<
  SortField,
  { labelKey: string; scale: string; firstDirection: SortDirection }
>;

export function SortSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useFeedback();
  const { crateSettings } = useStores();
  const { view, sortOrder } = useStore(crateSettings);

  function selectField(field: SortField): void {
    if (field === sortOrder.field) return;
    playHaptic('selection');
    crateSettings.setState({ sortOrder: { field, direction: FIELDS[field].firstDirection } });
  }

  return (
    <Sheet {...props} title={t('crate.sortAndView')}>
      <Section title={t('crate.sortBy')}>
        <ChipGroup>
          {SORT_FIELDS.map((field) => (
            <Chip
              key={field}
              role="radio"
              label={t(FIELDS[field].labelKey)}
              isSelected={field === sortOrder.field}
              onPress={() => selectField(field)}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('crate.order')}>
        <SegmentedControl
          label={t('crate.order')}
          options={SORT_DIRECTIONS.map((value) => ({
            value,
            label: t(`crate.directions.${FIELDS[sortOrder.field].scale}.${value}`),
          }))}
          value={sortOrder.direction}
          onChange={(direction) =>
            crateSettings.setState({ sortOrder: { ...sortOrder, direction } })
          }
        />
      </Section>
      <Section title={t('crate.view')}>
        <SegmentedControl
          label={t('crate.view')}
          options={CRATE_VIEWS.map((value) => ({ value, label: t(`crate.views.${value}`) }))}
          value={view}
          onChange={(value) => crateSettings.setState({ view: value })}
        />
      </Section>
    </Sheet>
  );
}
