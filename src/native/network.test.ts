import { addNetworkStateListener } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function collectNotifications(states) {
  const notifications: boolean[] = [];
  network.subscribe((isOnline) => notifications.push(isOnline));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  states.forEach((state) => emitState(state));
  return notifications;
}

it('ignores a repeated state', () => {
  expect(collectNotifications([WIFI, WIFI, WIFI])).toEqual([true]);
});

it('reports a change of network type while online', () => {
  expect(collectNotifications([WIFI, { ...WIFI, type: 'CELLULAR' }])).toEqual([true, true]);
});

it('reports that the internet has become reachable on the same link', () => {
  const captivePortal = { ...WIFI, isInternetReachable: false };

  expect(collectNotifications([captivePortal, WIFI])).toEqual([true, true]);
});

it('reports a lost and a restored connection', () => {
  const offline = { type: 'NONE', isConnected: false, isInternetReachable: false };

  expect(collectNotifications([WIFI, offline, WIFI])).toEqual([true, false, true]);
});
