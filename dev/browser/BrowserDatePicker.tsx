import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { ControlRow } from '@/components/ui/ControlRow';
import type { DatePickerProps } from '@/services/Services';
import { MIN_TARGET_SIZE } from '@/theme/layout';
import { FONT_FAMILIES } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

function formatInputDate(date: Date | undefined): string | undefined {
  return date && format(date, 'yyyy-MM-dd');
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <ControlRow label={props.label}>
      <input
        type="date"
        aria-label={props.label}
        value={formatInputDate(props.value)}
        min={formatInputDate(props.minimumDate)}
        max={formatInputDate(props.maximumDate)}
        onChange={({ target }) => {
          if (target.value !== '' && target.validity.valid) props.onChange(parseISO(target.value));
        }}
        style={{
          minHeight: MIN_TARGET_SIZE,
          border: 0,
          background: 'none',
          color: colors.textPrimary,
          colorScheme: isDark ? 'dark' : 'light',
          font: `17px ${FONT_FAMILIES['400']}`,
        }}
      />
    </ControlRow>
  );
}
