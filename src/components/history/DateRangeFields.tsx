import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Section';
import { getDayRange, type TimeRange } from '@/domain/history';
import { useServices } from '@/stores/hooks';

interface DateRangeFieldsProps {
  initialRange: TimeRange;
  onSubmit: (range: TimeRange) => void;
}

/** Moving one date past the other moves both, so the range is never reversed. */
export function DateRangeFields({ initialRange, onSubmit }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [range, setRange] = useState(initialRange);
  const firstDay = new Date(range.start);
  const lastDay = new Date(range.end);

  return (
    <>
      <RowGroup>
        <DatePicker
          label={t('filters.from')}
          value={firstDay}
          onChange={(day) => setRange(getDayRange(day, max([day, lastDay])))}
        />
        <DatePicker
          label={t('filters.to')}
          value={lastDay}
          onChange={(day) => setRange(getDayRange(min([day, firstDay]), day))}
        />
      </RowGroup>
      <Button label={t('history.showDraws')} onPress={() => onSubmit(range)} />
    </>
  );
}
