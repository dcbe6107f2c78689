import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup, ChipRow } from '@/components/ui/Chip';
import { useIsCrowded } from '@/components/ui/fontScale';
import { Sheet } from '@/components/ui/Sheet';
import { useFeedback, useFormats, useNow } from '@/stores/hooks';
import { SCREEN_MARGIN, space } from '@/theme/layout';

import { DateRangeFields } from './DateRangeFields';
import { getFilterRange, RECENT_DAY_COUNT, type HistoryFilter } from './historyFilter';

interface HistoryFilterChipsProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterChips({ filter, onChange }: HistoryFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { playHaptic } = useFeedback();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Wrapped chips would cover the timeline in a crowded window.
  const isCrowded = useIsCrowded();
  const ChipLayout = isCrowded ? ChipRow : ChipGroup;
  const customRange = typeof filter === 'object' ? filter : null;

  function selectFilter(selected: HistoryFilter): void {
    playHaptic('selection');
    setIsSheetOpen(false);
    onChange(selected);
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('history.chooseDates')}
        style={[styles.chips, !isCrowded && styles.inset]}
      >
        <ChipLayout>
          <Chip
            role="radio"
            label={t('history.allTime')}
            isSelected={filter === 'allTime'}
            onPress={() => selectFilter('allTime')}
          />
          <Chip
            role="radio"
            label={t('history.recentDays', { count: RECENT_DAY_COUNT })}
            isSelected={filter === 'recent'}
            onPress={() => selectFilter('recent')}
          />
          <Chip
            role="radio"
            label={
              customRange
                ? t('history.dateRange', {
                    from: formatDate(customRange.start, 'date'),
                    to: formatDate(customRange.end, 'date'),
                  })
                : t('history.dates')
            }
            icon={customRange ? 'check' : 'calendar'}
            isSelected={customRange !== null}
            onPress={() => setIsSheetOpen(true)}
          />
        </ChipLayout>
      </View>
      <Sheet
        isOpen={isSheetOpen}
        title={t('history.chooseDates')}
        onClose={() => setIsSheetOpen(false)}
      >
        <DateRangeFields
          initialRange={customRange ?? getFilterRange('recent', now)}
          onSubmit={selectFilter}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: space.sm },
  inset: { paddingHorizontal: SCREEN_MARGIN },
});
