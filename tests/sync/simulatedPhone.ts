import { AsyncLocalStorage } from 'node:async_hooks';

import { openMemberSession } from '@/services/session/memberSession';

import { createMemoryStorage } from '../../dev/standIns/keyValueStorage';
import { getSharedServer } from '../support/testServer';
import { createNetworkError, sendRequest } from '../support/testServices';

export const NETWORK_FAULTS = [
  'none',
  'lost_request',
  'lost_response',
  'repeated_request',
  'delayed_request',
  'delayed_response',
];

export const getRealTimeMs = Date.now;
const activePhone = new AsyncLocalStorage();

/** Replacement for Date.now that reads the clock of the phone whose code is running. */
export function getPhoneTimeMs() {
  return getRealTimeMs() + (activePhone.getStore()?.clockSkewMs ?? 0);
}

/** The app's real store and sync client, with a skewed clock and an unreliable network. */
export class SimulatedPhone {
  storage = createMemoryStorage();
  delayedDeliveries = [];
  isAwaitingResponse = false;

  constructor(account, clockSkewMs) {
    this.account = account;
    this.clockSkewMs = clockSkewMs;
  }

  runOnPhone(action) {
    return activePhone.run(this, () => action(this.session.store));
  }

  /** Opens the stored data again. A response that the previous session awaits is never stored. */
  async restartApp() {
    await this.session?.persister.close();
    if (this.session) {
      this.session.api.defaults.adapter = (config) => Promise.reject(createNetworkError(config));
    }
    const services = {
      apiUrl: getSharedServer().apiUrl,
      httpAdapter: 'http',
      storage: this.storage,
    };
    this.session = await openMemberSession(services, this.account, this.account.token);
    this.isAwaitingResponse = false;
  }

  /** Syncs with `fault` applied to the first request. Resolves when the sync ends or blocks. */
  async syncWithFault(fault) {
    if (this.isAwaitingResponse) return;
    const { api, sync } = this.session;
    await new Promise((resolve) => {
      api.defaults.adapter = (config) => {
        api.defaults.adapter = sendRequest;
        return this.sendWithFault(config, fault, resolve);
      };
      this.syncAttempt = this.runOnPhone(() => sync.syncRecords()).then(resolve);
    });
  }

  async sendWithFault(config, fault, onBlocked) {
    if (fault === 'delayed_request' || fault === 'repeated_request') {
      this.delayedDeliveries.push(() => sendRequest(config));
    }
    if (fault === 'lost_request' || fault === 'delayed_request') throw createNetworkError(config);
    const response = await sendRequest(config);
    if (fault === 'lost_response') throw createNetworkError(config);
    if (fault === 'delayed_response') {
      this.isAwaitingResponse = true;
      onBlocked();
      await new Promise((resolve) => this.delayedDeliveries.push(resolve));
    }
    return response;
  }

  async deliverDelayedMessages() {
    for (const deliverMessage of this.delayedDeliveries.splice(0)) await deliverMessage();
    await this.syncAttempt;
    this.isAwaitingResponse = false;
  }
}
