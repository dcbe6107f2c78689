import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/Section';
import { getExclusionEnd, INDEFINITE_EXCLUSION } from '@/domain/exclusion';
import type { Timestamp } from '@/domain/time';
import { useFormats, useNow, useServices } from '@/stores/hooks';

/** The content of a sheet that asks how long to exclude a record. */
export function ExclusionOptions({
  onSelect,
}: {
  onSelect: (until: Timestamp) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { DatePicker } = useServices();
  const today = startOfDay(useNow());
  const [customDay, setCustomDay] = useState<Date | null>(null);
  const presets = [
    { label: t('exclusions.week'), lastDay: addWeeks(today, 1) },
    { label: t('exclusions.month'), lastDay: addMonths(today, 1) },
  ];

  if (customDay) {
    return (
      <>
        <RowGroup>
          <DatePicker
            label={t('exclusions.untilDate')}
            value={customDay}
            minimumDate={today}
            onChange={setCustomDay}
          />
        </RowGroup>
        <Button
          label={t('exclusions.confirmDate', { date: formatDate(customDay, 'date') })}
          onPress={() => onSelect(getExclusionEnd(customDay))}
        />
      </>
    );
  }
  return (
    <RowGroup>
      {presets.map(({ label, lastDay }) => (
        <ListRow
          key={label}
          icon="excluded"
          label={label}
          value={t('exclusions.until', { date: formatDate(lastDay, 'dayAndMonth') })}
          onPress={() => onSelect(getExclusionEnd(lastDay))}
        />
      ))}
      <ListRow
        icon="calendar"
        label={t('exclusions.untilDate')}
        trailingIcon="forward"
        onPress={() => setCustomDay(addWeeks(today, 2))}
      />
      <ListRow
        icon="indefinite"
        label={t('exclusions.indefinitely')}
        onPress={() => onSelect(INDEFINITE_EXCLUSION)}
      />
    </RowGroup>
  );
}
