import '@expo/metro-runtime';
import '@/native/pluralRules';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Root } from '@/Root';
import { startApplication } from '@/stores/application';

import { browserDirection } from './browser/standIns';
import { publishDevHandle } from './devHandle';
import { DevPanel } from './DevPanel';
import { getUrlParameter, IS_BROWSER } from './scenario';
import { createDevCoverServices } from './services/coverServices';
import { createDevFileServices } from './services/fileServices';
import { createDevLookupServices } from './services/lookupServices';
import { createDevSyncServices } from './services/syncServices';
import { createDevTabletServices } from './services/tabletServices';
import { createDevWatchServices } from './services/watchServices';
import { createDevPlatformServices } from './services/platformServices';

const application = startApplication({
  ...createDevPlatformServices(),
  ...createDevCoverServices(),
  ...createDevFileServices(),
  ...createDevLookupServices(),
  ...createDevSyncServices(),
  ...createDevTabletServices(),
  ...createDevWatchServices(),
});
void publishDevHandle(application);

function DevRoot(): ReactElement {
  return (
    // The browser mirrors the layout from this attribute; a phone does so by itself.
    <View style={{ flex: 1 }} {...(IS_BROWSER && { dir: browserDirection })}>
      <Root application={application} />
      {getUrlParameter('panel') !== 'hidden' && <DevPanel application={application} />}
    </View>
  );
}

registerRootComponent(DevRoot);
