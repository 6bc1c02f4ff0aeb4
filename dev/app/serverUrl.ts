import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEV_SERVER_PORT = 3000;

/** The live server runs on the machine that served this bundle, under whichever name reached it. */
export function getDevServerUrl(): string {
  const bundlerHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${(bundlerHost ?? 'localhost').replace(/:\d+$/, '')}:${DEV_SERVER_PORT}`;
}
