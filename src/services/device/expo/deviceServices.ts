import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@/services/device/appServices';

import { createExpoAudioService } from './audio';
import { createExpoCamera } from './camera';
import { createExpoFileSharing } from './fileSharing';
import { createExpoHaptics } from './haptics';
import { createExpoImageProcessor } from './imageProcessor';
import { createExpoNetworkMonitor } from './network';
import { createExpoNotifier } from './notifier';
import { createExpoPhotoFiles } from './photoFiles';
import { createExpoPhotoPicker } from './photoPicker';
import { createExpoScreenLock } from './screenLock';
import { createExpoSpeech } from './speech';
import { createExpoSystemTheme } from './systemTheme';
import { createExpoTextMessages } from './textMessages';
import { createExpoTokenStore } from './tokenStore';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    httpAdapter: 'xhr',
    openSocket: (url) => new WebSocket(url),
    storage: AsyncStorage,
    tokenStore: createExpoTokenStore(),
    network: createExpoNetworkMonitor(),
    haptics: createExpoHaptics(),
    speech: createExpoSpeech(),
    notifier: createExpoNotifier(),
    textMessages: createExpoTextMessages(),
    audio: createExpoAudioService(),
    camera: createExpoCamera(),
    photoPicker: createExpoPhotoPicker(),
    imageProcessor: createExpoImageProcessor(),
    photoFiles: createExpoPhotoFiles(),
    fileSharing: createExpoFileSharing(),
    screenLock: createExpoScreenLock(),
    systemTheme: createExpoSystemTheme(),
  };
}
