import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Share } from 'react-native';
import { createLiveClient } from '../live/client';
import type { AppServices } from '../services';
import { subscribeToExternalWrites } from './externalWrites';
import { shareHtmlFile } from './shareHtmlFile';

async function shareText(text: string): Promise<void> {
  // Android ignores Share's `url` field, so a link is sent as `message`.
  await Share.share({ message: text });
}

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
}

function subscribeToConnectivity(listener: () => void): () => void {
  let lastNetwork = '';
  const subscriptions = [
    addNetworkStateListener(({ type, isInternetReachable }) => {
      // Android also emits this event when only the signal strength changes.
      const network = JSON.stringify([type, isInternetReachable]);
      if (network !== lastNetwork) listener();
      lastNetwork = network;
    }),
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createDeviceServices(serverUrl: string): AppServices {
  return {
    storage: AsyncStorage,
    subscribeToExternalWrites,
    live: createLiveClient(serverUrl),
    sharing: { shareHtmlFile, shareText, copyText },
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    subscribeToConnectivity,
  };
}
