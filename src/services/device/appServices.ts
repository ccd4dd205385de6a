import type { AxiosRequestConfig } from 'axios';

import type { KeyValueStorage } from '@/storage/keyValueStorage';

import type { AudioService } from './audio';
import type { Camera } from './camera';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { ImageProcessor } from './imageProcessor';
import type { NetworkMonitor } from './network';
import type { Notifier } from './notifier';
import type { PhotoFiles } from './photoFiles';
import type { PhotoPicker } from './photoPicker';
import type { ScreenLock } from './screenLock';
import type { Speech } from './speech';
import type { SystemTheme } from './systemTheme';
import type { TextMessages } from './textMessages';
import type { TokenStore } from './tokenStore';

/** Everything that the app needs from its device. The entry point passes it to `registerApp`. */
export interface AppServices {
  /** Origin of the server, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket: (url: string) => WebSocket;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  haptics: Haptics;
  speech: Speech;
  notifier: Notifier;
  textMessages: TextMessages;
  audio: AudioService;
  camera: Camera;
  photoPicker: PhotoPicker;
  imageProcessor: ImageProcessor;
  photoFiles: PhotoFiles;
  fileSharing: FileSharing;
  screenLock: ScreenLock;
  systemTheme: SystemTheme;
}
