import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ControlRow } from '@/components/ui/ControlRow';
import { ListRow } from '@/components/ui/ListRow';
import type { DatePickerProps } from '@/services/Services';
import { useFormats } from '@/stores/hooks';
import { useTheme } from '@/theme/useTheme';

/** A row of a `RowGroup` that opens the system's date picker. */
export function NativeDatePicker({ label, onChange, ...dates }: DatePickerProps): ReactElement {
  const { formatDate } = useFormats();
  if (Platform.OS === 'android') {
    return (
      <ListRow
        label={label}
        value={formatDate(dates.value, 'date')}
        trailingIcon="expand"
        onPress={() =>
          DateTimePickerAndroid.open({ ...dates, onValueChange: (_event, date) => onChange(date) })
        }
      />
    );
  }
  return <IosDateRow label={label} onChange={onChange} {...dates} />;
}

function IosDateRow({ label, onChange, ...dates }: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ControlRow label={label}>
      <DateTimePicker
        {...dates}
        mode="date"
        display="compact"
        accentColor={colors.accent}
        accessibilityLabel={label}
        onValueChange={(_event, date) => onChange(date)}
      />
    </ControlRow>
  );
}
