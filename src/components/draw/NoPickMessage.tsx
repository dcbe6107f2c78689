import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoToCrateButton } from '@/components/record/GoToCrateButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/icons';
import type { EmptyPoolReason } from '@/domain/eligibility';
import { isDraft } from '@/domain/record';
import { useCollection, useStores } from '@/stores/hooks';

export const NO_PICK_ICONS: Record<EmptyPoolReason | 'ready', IconName> = {
  ready: 'draw',
  emptyCrate: 'add',
  noMatch: 'filters',
  allExcluded: 'excluded',
};

type EmptyPoolButtonProps = { reason: EmptyPoolReason } & Pick<ButtonProps, 'variant' | 'size'>;

/** The action that makes records eligible again. */
export function EmptyPoolButton({ reason, ...look }: EmptyPoolButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clearFilters } = useStores().draw.getState();
  const actions: Record<EmptyPoolReason, ButtonProps> = {
    emptyCrate: {
      label: t('common.addRecord'),
      icon: 'barcode',
      onPress: () => router.push('/add'),
    },
    noMatch: { label: t('draw.clearFilters'), onPress: clearFilters },
    allExcluded: {
      label: t('draw.openExclusions'),
      onPress: () => router.push('/exclusions', { withAnchor: true }),
    },
  };
  return <Button {...actions[reason]} {...look} />;
}

interface NoPickMessageProps {
  state: EmptyPoolReason | 'ready';
  isCompact: boolean;
}

export function NoPickMessage({ state, isCompact }: NoPickMessageProps): ReactElement {
  const { t } = useTranslation();
  const size = isCompact ? 'compact' : 'regular';
  const hasOnlyDrafts = useCollection(
    ({ records }) =>
      state === 'emptyCrate' &&
      records.some((record) => record.kind === 'crate' && isDraft(record)),
  );

  if (hasOnlyDrafts) {
    return (
      <StateMessage title={t('record.badges.draft')} message={t('lookup.draftBody')}>
        <GoToCrateButton />
      </StateMessage>
    );
  }
  return (
    <StateMessage title={t(`draw.${state}Title`)} message={t(`draw.${state}Body`)}>
      {state !== 'ready' && (
        <>
          <EmptyPoolButton reason={state} size={size} />
          {state === 'emptyCrate' && (
            <Button
              variant="text"
              size={size}
              label={t('common.importCollection')}
              onPress={() => router.push('/import')}
            />
          )}
        </>
      )}
    </StateMessage>
  );
}
