import type { LiveService } from './live/service';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface HtmlFile {
  readonly name: string;
  readonly content: string;
}

export interface SharingService {
  shareHtmlFile: (file: HtmlFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

/** Everything outside the app. Each entry point passes its own implementations to `AppRoot`. */
export interface AppServices {
  readonly storage: KeyValueStorage;
  /** Calls `listener` when another instance of the app writes `key`. Returns `unsubscribe`. */
  readonly subscribeToExternalWrites: (listener: (key: string) => void) => () => void;
  readonly live: LiveService;
  readonly sharing: SharingService;
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
  /** Calls `listener` on a network change or a return to the foreground. Returns `unsubscribe`. */
  readonly subscribeToConnectivity: (listener: () => void) => () => void;
}
