import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import type { AppServices } from '@/services/device/appServices';
import { createDeviceServices } from '@/services/device/expo/deviceServices';

import { createBrowserCamera } from './standIns/browserCamera';
import { createBrowserPhotoFiles } from './standIns/browserPhotoFiles';
import { createBrowserPhotoPicker } from './standIns/browserPhotoPicker';
import { createFileSharingStandIn, saveFileInBrowser } from './standIns/fileSharing';
import { overrideFontScale } from './standIns/fontScale';
import { createIndexedDbStorage } from './standIns/keyValueStorage';
import { createNotifierStandIn } from './standIns/notifier';
import { createScreenLockStandIn } from './standIns/screenLock';
import { createSpeechStandIn } from './standIns/speech';
import { createSystemThemeStandIn } from './standIns/systemTheme';
import { createTokenStoreStandIn } from './standIns/tokenStore';

const API_PORT = 8000;

/** A phone reaches the API on the computer that serves its bundle. */
function createPhoneServices(): AppServices {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0];
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
}

/** Browser tests configure the preview through the localStorage items that are read here. */
function createBrowserServices(): AppServices {
  overrideFontScale(() => Number(localStorage.getItem('fontScale') ?? 1));
  const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
  const storage = createIndexedDbStorage();
  return {
    ...createDeviceServices(apiUrl),
    storage,
    tokenStore: createTokenStoreStandIn(storage),
    notifier: createNotifierStandIn(
      localStorage.getItem('notificationPermission') === 'blocked' ? 'blocked' : 'requestable',
    ),
    speech: createSpeechStandIn(localStorage.getItem('speechVoices') === 'none' ? [] : undefined),
    camera: createBrowserCamera(),
    photoFiles: createBrowserPhotoFiles(),
    photoPicker: createBrowserPhotoPicker(),
    fileSharing: createFileSharingStandIn(saveFileInBrowser),
    screenLock: createScreenLockStandIn((promptMessage) => confirm(promptMessage)),
    systemTheme: createSystemThemeStandIn(),
  };
}

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
