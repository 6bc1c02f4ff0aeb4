import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { resolve } from 'node:path';
import { SAMPLE_COURSE, SAMPLE_PLAYERS } from '../../../../dev/sampleData';
import { createStorageEntries, type StoredData } from '../../../../dev/storedRecords';
import { AppProviders } from '../../../components/shell/AppProviders';
import { createDeviceServices } from '../../../lib/platform/deviceServices';

/** Longer than the double-tap guard and any navigation. */
const SETTLE_DURATION_MS = 1000;

export async function advanceTime() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Renders the real routes with the real device services, on storage that holds `data`. */
export async function renderApp(initialUrl: string, data: StoredData = {}, serviceOverrides = {}) {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  const entries = await createStorageEntries({
    players: SAMPLE_PLAYERS,
    courses: [SAMPLE_COURSE],
    ...data,
  });
  await AsyncStorage.multiSet([...entries]);
  const services = { ...createDeviceServices(''), ...serviceOverrides };
  renderRouter(resolve(__dirname, '../../../app'), {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
