import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DRAW_MODES } from '@/domain/draw';
import { useStores } from '@/stores/hooks';

export function ModeToggle(): ReactElement {
  const { t } = useTranslation();
  const { drawSettings } = useStores();
  const mode = useStore(drawSettings, (state) => state.mode);
  return (
    <SegmentedControl
      label={t('draw.modeLabel')}
      options={DRAW_MODES.map((value) => ({ value, label: t(`draw.modes.${value}`) }))}
      value={mode}
      onChange={(value) => drawSettings.setState({ mode: value })}
    />
  );
}
