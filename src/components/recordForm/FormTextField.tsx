import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import type { TextFieldName } from './formValues';
import { useErrorMessage } from './useErrorMessage';
import type { FormControl } from './useRecordForm';

interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  control: FormControl;
  name: TextFieldName;
  /** Makes the return key "Next". */
  onNext?: () => void;
}

export function FormTextField({
  control,
  name,
  onNext,
  ...inputProps
}: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      label={t(`record.fields.${name}`)}
      value={value}
      error={useErrorMessage(name, error)}
      onChangeText={onChange}
      onBlur={onBlur}
      autoComplete="off"
      autoCorrect={false}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...inputProps}
    />
  );
}
