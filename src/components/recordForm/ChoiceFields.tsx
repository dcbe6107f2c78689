import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RECORD_FORMATS, RECORD_KINDS, RECORD_SPEEDS } from '@/domain/record';

import type { FormControl } from './useRecordForm';

export function KindField({ control }: { control: FormControl }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'kind' }).field;
  return (
    <SegmentedControl
      label={t('form.target')}
      options={RECORD_KINDS.map((kind) => ({ value: kind, label: t(`tabs.${kind}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function FormatField({ control }: { control: FormControl }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'format' }).field;
  return (
    <Section title={t('record.fields.format')}>
      <View role="radiogroup" aria-label={t('record.fields.format')}>
        <ChipGroup>
          {RECORD_FORMATS.map((format) => (
            <Chip
              key={format}
              role="radio"
              label={t(`record.formats.${format}`)}
              isSelected={format === value}
              onPress={() => onChange(format)}
            />
          ))}
        </ChipGroup>
      </View>
    </Section>
  );
}

/** The speed is optional, so tapping the selected chip clears it. */
export function SpeedField({ control }: { control: FormControl }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'speed' }).field;
  return (
    <Section title={t('record.fields.speed')}>
      <ChipGroup>
        {RECORD_SPEEDS.map((speed) => (
          <Chip
            key={speed}
            label={t('record.speedValue', { speed })}
            isSelected={speed === value}
            onPress={() => onChange(speed === value ? null : speed)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
