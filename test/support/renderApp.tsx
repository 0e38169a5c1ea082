import { act, renderRouter, screen } from 'expo-router/testing-library';
import { cssInterop } from 'nativewind';
import { Image, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

import { StoresContext } from '@/lib/hooks/useStores';
import type { DateTimePickerProps } from '@/lib/services/dateTimePicker';
import { createStores } from '@/lib/stores/createStores';
import { START_TIME_MS } from '@/test/fakes/fakeClock';
import {
  createFakeServices,
  createRestartedServices,
  type FakeServices,
} from '@/test/fakes/fakeServices';

import type { DatasetOverrides } from './records';
import { seedDataset } from './testStores';

injectData(jest.requireActual('@/node_modules/.cache/clickwag/nativeStyles.json'));

// NativeWind skips this registration under Jest, and would then ignore every class.
for (const component of [Image, Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

interface RenderOptions {
  /** Stored before the start. One dog, Luna, unless it says otherwise. Absent means first run. */
  data?: DatasetOverrides;
  route?: string;
  services?: FakeServices;
}

/** A test finds it by this id, and picks a value with `fireEvent(picker, 'change', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  const Picker = 'DateTimePicker' as unknown as React.ComponentType<object>;
  return <Picker testID="date-time-picker" {...props} />;
}

/** Fake services on Jest's fake timers, so that the clock and the screens' timers move together. */
export function createScreenServices(overrides: Partial<FakeServices> = {}): FakeServices {
  jest.useFakeTimers({ now: START_TIME_MS });
  const clock = {
    getNowMs: () => Date.now(),
    advanceTime: (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs),
  };
  return createFakeServices({ clock, DateTimePicker: FakeDateTimePicker, ...overrides });
}

/** Runs the timers that fall due, and with the default of 0 only the pending promises. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on its real routes, as `registerApp` does. */
export async function renderApp(options: RenderOptions = {}) {
  const { data, route = '/', services = createScreenServices() } = options;
  if (data) await seedDataset(services, data);
  const stores = createStores(services);
  const { getPathname } = await renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <StoresContext value={stores}>{children}</StoresContext>,
  });
  await act(async () => void stores.appStore.getState().loadData());
  await advanceTime();
  return { ...services, ...stores, services, getPathname };
}

/** Kills the process, and starts another over the same storage. */
export async function restartApp(app: TestApp, route?: string): Promise<TestApp> {
  await advanceTime();
  await screen.unmount();
  return renderApp({ route, services: createRestartedServices(app.services) });
}
