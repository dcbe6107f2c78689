import type { ReactElement } from 'react';

import { ListDetailLayout } from '@/components/tablet/ListDetailLayout';

import { HistoryPane } from './HistoryPane';

export function HistoryScreen(): ReactElement {
  return <ListDetailLayout>{(selection) => <HistoryPane {...selection} />}</ListDetailLayout>;
}
