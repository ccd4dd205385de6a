import { AxiosError, getAdapter } from 'axios';

import { createAudioStandIn } from '../../dev/standIns/audio';
import { createFileSharingStandIn } from '../../dev/standIns/fileSharing';
import { createMemoryStorage } from '../../dev/standIns/keyValueStorage';
import { createNetworkStandIn } from '../../dev/standIns/network';
import { createNotifierStandIn } from '../../dev/standIns/notifier';
import { createPhotoStandIns } from '../../dev/standIns/photoServices';
import { createScreenLockStandIn } from '../../dev/standIns/screenLock';
import { createSpeechStandIn } from '../../dev/standIns/speech';
import { createSystemThemeStandIn } from '../../dev/standIns/systemTheme';
import { createTokenStoreStandIn } from '../../dev/standIns/tokenStore';
import { createSocketStandIn } from './socketStandIn';
import { getSharedServer } from './testServer';

export const sendRequest = getAdapter('http');

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createHttpError(config, status, code = 'error') {
  const response = { status, statusText: '', headers: {}, config, data: { code, message: code } };
  return new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Creates the services of one test phone. Assign `handleRequest` to inject a network fault. */
export function createTestServices() {
  const services = {
    apiUrl: getSharedServer().apiUrl,
    handleRequest: sendRequest,
    httpAdapter: async (config) => {
      if (!services.network.isOnline()) throw createNetworkError(config);
      return services.handleRequest(config);
    },
    storage: createMemoryStorage(),
    tokenStore: createTokenStoreStandIn(createMemoryStorage()),
    network: createNetworkStandIn(),
    haptics: { playSuccess: jest.fn(), playTap: jest.fn() },
    speech: createSpeechStandIn(),
    notifier: createNotifierStandIn(),
    textMessages: { composeMessage: jest.fn().mockResolvedValue(undefined) },
    audio: createAudioStandIn(),
    sharedFiles: [],
    fileSharing: createFileSharingStandIn((file) => services.sharedFiles.push(file)),
    screenLock: createScreenLockStandIn(() => true),
    systemTheme: createSystemThemeStandIn(),
    ...createSocketStandIn(),
    ...createPhotoStandIns(),
  };
  return services;
}

/** Passes each request whose path ends in `pathSuffix` to `handleRequest` instead of the server. */
export function interceptRequests(services, pathSuffix, handleRequest) {
  services.handleRequest = async (config) =>
    config.url.endsWith(pathSuffix) ? handleRequest(config) : sendRequest(config);
}

/** The server handles the next POST to a path that ends in `pathSuffix`; its response is lost. */
export function dropNextResponse(services, pathSuffix) {
  services.handleRequest = async (config) => {
    const response = await sendRequest(config);
    if (config.method !== 'post' || !config.url.endsWith(pathSuffix)) return response;
    services.handleRequest = sendRequest;
    throw createNetworkError(config);
  };
}
