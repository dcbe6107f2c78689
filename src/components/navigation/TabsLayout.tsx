import type { ReactElement } from 'react';

import { useServices } from '@/stores/hooks';

export function TabsLayout(): ReactElement {
  const { TabNavigator } = useServices();
  return <TabNavigator isBarHidden={false} />;
}
