import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Release } from '@/domain/release';
import { SOURCE_NAMES } from '@/services/lookup/providers';

import { describeEdition } from './lookupText';
import { ReleaseList } from './ReleaseList';
import { SourceCredit } from './SourceCredit';

interface MatchNoticeProps {
  release: Release;
  /** Every match, including `release`. */
  releases: readonly Release[];
  isLoadingDetails: boolean;
  onSelect: (release: Release) => void;
}

/** Says which release prefilled the form, and lets the user choose another. */
export function MatchNotice({
  release,
  releases,
  isLoadingDetails,
  onSelect,
}: MatchNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const isRecord = release.medium !== 'other';
  const chooseButton = releases.length > 1 && (
    <Button
      label={t('lookup.otherMatches', { count: releases.length - 1 })}
      icon="list"
      variant="secondary"
      size="compact"
      onPress={() => setIsChoosing(true)}
    />
  );
  const credit = release.source === 'fallback' && <SourceCredit record={release} />;

  return (
    <>
      <Notice
        tone={isRecord ? 'success' : 'info'}
        icon={isRecord ? undefined : 'warning'}
        isBusy={isLoadingDetails}
        title={
          isRecord
            ? t('lookup.found', { source: SOURCE_NAMES[release.source] })
            : t('lookup.notRecord')
        }
        message={isLoadingDetails ? t('lookup.loadingDetails') : describeEdition(release)}
      >
        {(chooseButton || credit) && (
          <>
            {chooseButton}
            {credit}
          </>
        )}
      </Notice>
      <Sheet
        isOpen={isChoosing}
        title={t('lookup.chooseMatch')}
        onClose={() => setIsChoosing(false)}
      >
        <ReleaseList
          releases={releases}
          selectedId={release.sourceId}
          onSelect={(chosen) => {
            setIsChoosing(false);
            onSelect(chosen);
          }}
        />
      </Sheet>
    </>
  );
}
