import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import type { VinylRecord } from '@/domain/record';
import { useNow } from '@/stores/hooks';

import {
  createFormSchema,
  getDifferingFieldNames,
  getFormValues,
  type FieldName,
  type FormValues,
  type ParsedValues,
} from './formValues';

export type FormControl = Control<FormValues, unknown, ParsedValues>;

interface RecordFormState {
  form: UseFormReturn<FormValues, unknown, ParsedValues>;
  values: FormValues;
  /** The fields that the user edited and that now differ from the record. */
  changedFieldNames: FieldName[];
}

/**
 * `record` can change while the form is open, when a lookup answers or a sync arrives. Fields
 * follow it until the user edits them.
 */
export function useRecordForm(record: VinylRecord): RecordFormState {
  const form = useForm<FormValues, unknown, ParsedValues>({
    defaultValues: getFormValues(record),
    resolver: zodResolver(createFormSchema(new Date(useNow()))),
    mode: 'onTouched',
  });
  const { control, getFieldState, getValues, setValue, subscribe } = form;
  const values = useWatch({ control }) as FormValues;
  // `dirtyFields` would miss a choice that equals the default, such as tapping "LP".
  const [editedFieldNames, setEditedFieldNames] = useState<ReadonlySet<string>>(new Set());

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type }) {
          if (type !== 'change' || !name) return;
          setEditedFieldNames((names) => (names.has(name) ? names : new Set(names).add(name)));
        },
      }),
    [subscribe],
  );

  useEffect(() => {
    const recordValues = getFormValues(record);
    for (const name of getDifferingFieldNames(getValues(), recordValues)) {
      if (editedFieldNames.has(name)) continue;
      setValue(name, recordValues[name], { shouldValidate: getFieldState(name).invalid });
    }
  }, [editedFieldNames, getFieldState, getValues, record, setValue]);

  const changedFieldNames = getDifferingFieldNames(values, getFormValues(record)).filter((name) =>
    editedFieldNames.has(name),
  );
  return { form, values, changedFieldNames };
}
