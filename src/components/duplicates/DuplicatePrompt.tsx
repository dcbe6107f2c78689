import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getMatchReason } from '@/domain/duplicateKeys';
import type { VinylRecord } from '@/domain/record';
import type { DuplicateDecision } from '@/services/collection/saveRecord';

import { MatchPager } from './MatchPager';
import { MergePreview } from './MergePreview';
import { RecordColumns } from './RecordColumns';
import { ResolutionButtons } from './ResolutionButtons';

interface DuplicatePromptProps {
  isOpen: boolean;
  check: { record: VinylRecord; matches: readonly VinylRecord[] } | null;
  isSaving: boolean;
  onDecide: (decision: DuplicateDecision) => void;
  onCancel: () => void;
}

/** A merge takes only the match on show, because the matches may be different copies. */
export function DuplicatePrompt({
  isOpen,
  check,
  isSaving,
  onDecide,
  onCancel,
}: DuplicatePromptProps): ReactElement | null {
  const { t } = useTranslation();
  const [chosenMatch, setChosenMatch] = useState<VinylRecord>();
  const match = check?.matches.find((other) => other === chosenMatch) ?? check?.matches[0];
  if (!check || !match) return null;

  const { record, matches } = check;
  const pair = [match, record];
  return (
    <Sheet
      isOpen={isOpen}
      title={t('duplicates.promptTitle')}
      subtitle={t(`duplicates.reasons.${getMatchReason(pair)}`)}
      headerAction={
        <Button variant="text" size="compact" label={t('common.cancel')} onPress={onCancel} />
      }
      onClose={onCancel}
    >
      {matches.length > 1 && (
        <MatchPager
          index={matches.indexOf(match)}
          matchCount={matches.length}
          onChange={(index) => setChosenMatch(matches[index])}
        />
      )}
      <RecordColumns records={pair} savingRecordId={record.id} />
      <MergePreview records={pair} />
      <ResolutionButtons
        keepLabel={t(matches.length > 1 ? 'duplicates.keepAll' : 'duplicates.keepBoth')}
        isDisabled={isSaving}
        onKeep={() => onDecide({ status: 'notDuplicate', matchIds: matches.map(({ id }) => id) })}
        onMerge={() => onDecide({ status: 'merged', matchIds: [match.id] })}
      />
    </Sheet>
  );
}
