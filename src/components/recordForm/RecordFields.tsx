import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { space } from '@/theme/layout';

import { FormatField, SpeedField } from './ChoiceFields';
import { FormTextField } from './FormTextField';
import type { FieldName } from './formValues';
import { GenreField } from './GenreField';
import type { FormControl } from './useRecordForm';

const YEAR_LENGTH = 4;

interface RecordFieldsProps {
  control: FormControl;
  focusField: (name: FieldName) => void;
}

/** The form focuses the first invalid field in the order in which they render here. */
export function RecordFields({ control, focusField }: RecordFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="artist"
          autoCapitalize="words"
          onNext={() => focusField('title')}
        />
        <FormTextField
          control={control}
          name="title"
          autoCapitalize="words"
          onNext={() => focusField('year')}
        />
        <FormTextField
          control={control}
          name="year"
          inputMode="numeric"
          maxLength={YEAR_LENGTH}
          onNext={() => focusField('genres')}
        />
      </View>
      <FormatField control={control} />
      <SpeedField control={control} />
      <GenreField control={control} onNext={() => focusField('label')} />
      <Section title={t('form.pressing')}>
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name="label"
            autoCapitalize="words"
            onNext={() => focusField('catalogNo')}
          />
          <FormTextField
            control={control}
            name="catalogNo"
            autoCapitalize="characters"
            onNext={() => focusField('barcode')}
          />
          <FormTextField
            control={control}
            name="barcode"
            inputMode="numeric"
            onNext={() => focusField('notes')}
          />
          <FormTextField control={control} name="notes" multiline autoCorrect />
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
