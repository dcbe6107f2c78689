import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicatePrompt } from '@/components/duplicates/DuplicatePrompt';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ScrollScreen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RecordChanges, VinylRecord } from '@/domain/record';
import { useFeedback } from '@/stores/hooks';

import { KindField } from './ChoiceFields';
import { CoverField } from './CoverField';
import type { ParsedValues } from './formValues';
import { RecordFields } from './RecordFields';
import { SaveButtons } from './SaveButtons';
import { useCoverPicker } from './useCoverPicker';
import { useLeaveGuard } from './useLeaveGuard';
import { useRecordForm } from './useRecordForm';
import { useRecordSave, type NextStep } from './useRecordSave';

export interface RecordFormProps {
  /** The stored record, or a new one with its prefilled fields. */
  record: VinylRecord;
  isNew: boolean;
  banner?: ReactNode;
  canScanNext?: boolean;
  /** Called once. The screen can then be closed without a question. */
  onSaved: (record: VinylRecord, next: NextStep) => void;
}

export function RecordForm({
  record,
  isNew,
  banner,
  canScanNext = false,
  onSaved,
}: RecordFormProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useFeedback();
  const { form, values, changedFieldNames } = useRecordForm(record);
  const { control, handleSubmit, setFocus } = form;
  const { artist, title, customCoverHash } = values;
  const coverPicker = useCoverPicker();
  const guard = useLeaveGuard(changedFieldNames.length > 0);
  const save = useRecordSave((savedRecord, next) => {
    guard.disableGuard();
    onSaved(savedRecord, next);
  });

  /** An edit leaves the other fields alone, so that it cannot undo a change from another device. */
  function getSavedFields(parsed: ParsedValues): RecordChanges {
    if (!isNew) return Object.fromEntries(changedFieldNames.map((name) => [name, parsed[name]]));
    const { id, createdAt, updatedAt, ...prefilledFields } = record;
    return { ...prefilledFields, ...parsed };
  }

  function submitForm(next: NextStep): void {
    void handleSubmit(
      (parsed) =>
        save.requestSave({
          submission: { recordId: record.id, isNew, fields: getSavedFields(parsed) },
          next,
        }),
      () => playHaptic('error'),
    )();
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={t(isNew ? 'common.addRecord' : 'form.editTitle')} leading="back" />
      }
      footer={
        <SaveButtons
          canScanNext={canScanNext}
          isDisabled={save.isSaving || coverPicker.status === 'busy'}
          onSave={submitForm}
        />
      }
    >
      {banner}
      <CoverField
        control={control}
        record={{ ...record, artist, title, customCoverHash }}
        picker={coverPicker}
      >
        <KindField control={control} />
      </CoverField>
      <RecordFields control={control} focusField={setFocus} />
      <DuplicatePrompt
        isOpen={save.isPromptOpen}
        check={save.duplicateCheck}
        isSaving={save.isSaving}
        onDecide={(decision) => void save.resolveDuplicate(decision)}
        onCancel={save.closePrompt}
      />
      <ConfirmSheet
        isOpen={guard.isAsking}
        title={t('form.discardTitle')}
        message={t('form.discardBody')}
        confirmLabel={t('form.discard')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    </ScrollScreen>
  );
}
