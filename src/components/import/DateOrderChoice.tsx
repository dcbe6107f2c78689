import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { DATE_ORDERS, type DateOrder } from '@/domain/import/dates';

interface DateOrderChoiceProps {
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderChoice({ value, onChange }: DateOrderChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('import.dateOrderTitle')} footer={t('import.dateOrderBody')}>
      <ChipGroup>
        {DATE_ORDERS.map((order) => (
          <Chip
            key={order}
            role="radio"
            label={t(`import.dateOrders.${order}`)}
            isSelected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
