import { useState, type ReactElement } from 'react';

import { createRecord, type RecordChanges, type RecordKind } from '@/domain/record';
import { useStores } from '@/stores/hooks';

import { RecordForm, type RecordFormProps } from './RecordForm';

interface NewRecordFormProps extends Omit<RecordFormProps, 'record' | 'isNew'> {
  kind: RecordKind;
  /** It can arrive or change later, and never overwrites a field that the user edited. */
  prefill?: RecordChanges;
}

/** A whole screen that saves one record. */
export function NewRecordForm({ kind, prefill, ...formProps }: NewRecordFormProps): ReactElement {
  const { collection } = useStores();
  // The id exists before the save, so the placeholder cover shown here is the one that stays.
  const [blankRecord] = useState(() => createRecord(collection.createId(), {}, collection.clock()));
  return <RecordForm {...formProps} isNew record={{ ...blankRecord, kind, ...prefill }} />;
}
