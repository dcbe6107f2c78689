import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Dimensions, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ApplicationProvider } from '@/components/application/ApplicationProvider';
import type { DatePickerProps } from '@/services/Services';
import type { Application } from '@/stores/application';

import { PreviewTabNavigator } from '../dev/browser/PreviewTabNavigator';
import { startTestApplication, type TestApplicationOptions } from './application';

const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

/** Choose a date with `fireEvent.changeText(screen.getByLabelText(label), '2027-03-12')`. */
function FakeDatePicker({ label, onChange }: DatePickerProps) {
  return (
    <TextInput aria-label={label} onChangeText={(day) => onChange(new Date(`${day}T12:00`))} />
  );
}

export function setWindowSize(size: { width: number; height: number }) {
  const metrics = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function renderRoutes(application: Application, url = '/') {
  const initialMetrics = {
    frame: { x: 0, y: 0, ...PHONE_WINDOW },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };
  return renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }: { children: ReactNode }) => (
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ApplicationProvider application={application}>{children}</ApplicationProvider>
      </SafeAreaProvider>
    ),
  });
}

/** Lets pending writes, animations and short timers finish. */
export async function advanceTime(milliseconds = 600) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the control with this role and name, then waits for what it started. */
export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

interface RenderAppOptions extends TestApplicationOptions {
  url?: string;
  window?: { width: number; height: number };
}

/** Renders the real routes on real SQL. It turns on Jest's fake timers. */
export async function renderApp({ url, window = PHONE_WINDOW, ...options }: RenderAppOptions = {}) {
  setWindowSize(window);
  jest.useFakeTimers();
  const started = await startTestApplication({
    ...options,
    services: {
      ...options.services,
      TabNavigator: PreviewTabNavigator,
      DatePicker: FakeDatePicker,
      SheetTextInput: TextInput,
    },
  });
  const { getPathname, unmount } = await renderRoutes(started.application, url);
  await advanceTime();
  return { ...started, getPathname, unmount };
}
