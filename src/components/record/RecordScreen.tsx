import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordDetail } from './RecordDetail';

export function RecordScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordDetail recordId={id} />;
}
