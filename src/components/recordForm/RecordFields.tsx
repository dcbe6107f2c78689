import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { Section } from '@/components/ui/Section';
import { space } from '@/theme/layout';

import { FormatField, SpeedField } from './ChoiceFields';
import { FormTextField } from './FormTextField';
import type { FieldName, TextFieldName } from './formValues';
import { GenreField } from './GenreField';
import type { FormControl } from './useRecordForm';

/** The keyboard of each text field, and the field that its return key leads to. */
const TEXT_FIELDS: Record<TextFieldName, TextInputProps & { next?: FieldName }> = {
  artist: { autoCapitalize: 'words', next: 'title' },
  title: { autoCapitalize: 'words', next: 'year' },
  year: { inputMode: 'numeric', maxLength: 4, next: 'genres' },
  label: { autoCapitalize: 'words', next: 'catalogNo' },
  catalogNo: { autoCapitalize: 'characters', next: 'barcode' },
  barcode: { inputMode: 'numeric', next: 'notes' },
  notes: { multiline: true, autoCorrect: true },
};

interface RecordFieldsProps {
  control: FormControl;
  focusField: (name: FieldName) => void;
}

/** The form focuses the first invalid field in the order in which they render here. */
export function RecordFields({ control, focusField }: RecordFieldsProps): ReactElement {
  const { t } = useTranslation();

  function renderTextField(name: TextFieldName): ReactElement {
    const { next, ...inputProps } = TEXT_FIELDS[name];
    const onNext = next && (() => focusField(next));
    return <FormTextField {...inputProps} control={control} name={name} onNext={onNext} />;
  }

  return (
    <>
      <View style={styles.fields}>
        {renderTextField('artist')}
        {renderTextField('title')}
        {renderTextField('year')}
      </View>
      <FormatField control={control} />
      <SpeedField control={control} />
      <GenreField control={control} onNext={() => focusField('label')} />
      <Section title={t('form.pressing')}>
        <View style={styles.fields}>
          {renderTextField('label')}
          {renderTextField('catalogNo')}
          {renderTextField('barcode')}
          {renderTextField('notes')}
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.md } });
