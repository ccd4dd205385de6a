import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/logic/records';
import { createApiClient } from '@/services/api/client';
import { getErrorCode, getHttpStatus } from '@/services/api/errors';
import type { AppServices } from '@/services/device/appServices';
import { readSession, writeSession, type StoredSession } from '@/storage/sessionStorage';

import { openMemberSession, type MemberSession } from './memberSession';
import { wipeDevice } from './wipeDevice';

export type SignOutReason = 'requested' | 'token_revoked' | 'account_deleted';
export type StorageOperation = 'read' | 'wipe';

export type SessionState =
  | { status: 'loading' }
  | { status: 'storage_failed'; operation: StorageOperation; error: unknown }
  | { status: 'signed_out'; reason?: SignOutReason; email?: string }
  | { status: 'signed_in'; member: MemberSession };

/** Owns the transitions between signed out and signed in. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private activeLoad: Promise<void> | null = null;
  /** Resolves when the previous session no longer uses the device's storage. */
  private sessionCleanup: Promise<void> = Promise.resolve();

  constructor(private readonly services: AppServices) {}

  /** Opens the stored session. A failed read ends in `storage_failed` and writes nothing. */
  loadSession(): Promise<void> {
    // Concurrent calls share one load, because two open stores would overwrite each other.
    this.activeLoad ??= this.openStoredSession()
      .catch((error: unknown) => this.reportFailure('read', error))
      .finally(() => {
        this.activeLoad = null;
      });
    return this.activeLoad;
  }

  async requestLoginCode(body: Schemas['LoginCodeRequest']): Promise<void> {
    try {
      await createApiClient(this.services).post('/auth/request', body);
    } catch (error) {
      // resend_too_soon means that a valid code is already in the member's inbox.
      if (getErrorCode(error) !== 'resend_too_soon') throw error;
    }
  }

  async verifyLoginCode(body: Schemas['VerifyRequest']): Promise<void> {
    const { storage, tokenStore } = this.services;
    const api = createApiClient(this.services);
    const { data } = await api.post<Schemas['Session']>('/auth/verify', body);
    await this.sessionCleanup;
    const previousSession = await readSession(storage);
    // An address gets a new userId only after its account was deleted.
    if (previousSession?.email === body.email && previousSession.userId !== data.userId) {
      await wipeDevice(this.services, previousSession);
    }
    // The session is written first, so a token is never paired with another member's userId.
    await writeSession(storage, { userId: data.userId, email: body.email, isNew: data.isNew });
    await tokenStore.setToken(data.token);
    await this.loadSession();
  }

  /** Revokes this device's token and wipes the session. */
  async signOut(member: MemberSession): Promise<void> {
    // Sign-out must work offline. An unrevoked token is unusable once its only copy is removed.
    const revocation = Promise.allSettled([member.api.post('/auth/logout', {})]);
    await this.endSession(member, 'requested');
    await revocation;
  }

  async deleteAccount(member: MemberSession): Promise<void> {
    await member.api.delete('/account');
    await this.endSession(member, 'account_deleted');
  }

  private async openStoredSession(): Promise<void> {
    const { storage, tokenStore } = this.services;
    const [session, token] = await Promise.all([readSession(storage), tokenStore.getToken()]);
    if (!session) {
      // The iOS keychain survives a reinstall, so a token can outlive its session.
      await tokenStore.removeToken();
      this.setState({ status: 'signed_out' });
    } else if (session.isWipePending) {
      await wipeDevice(this.services, session).then(
        () => this.setState({ status: 'signed_out' }),
        (error: unknown) => this.reportFailure('wipe', error),
      );
    } else if (token) {
      await this.openSession(session, token);
    } else {
      this.setState({ status: 'signed_out', reason: 'token_revoked', email: session.email });
    }
  }

  private async openSession(session: StoredSession, token: string): Promise<void> {
    const member = await openMemberSession(this.services, session, token);
    member.api.interceptors.response.use(undefined, async (error: unknown) => {
      if (getHttpStatus(error) === 401) {
        const isDeleted = getErrorCode(error) === 'account_deleted';
        await this.endSession(member, isDeleted ? 'account_deleted' : 'token_revoked');
      }
      throw error;
    });
    this.setState({ status: 'signed_in', member });
  }

  /** Signs `member` out, unless that session has ended. Only `token_revoked` keeps the data. */
  private async endSession(member: MemberSession, reason: SignOutReason): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'signed_in' || state.member !== member) return;
    const shouldKeepData = reason === 'token_revoked';
    this.setState({
      status: 'signed_out',
      reason,
      email: shouldKeepData ? member.email : undefined,
    });
    this.sessionCleanup = this.cleanUpSession(member, shouldKeepData).catch((error: unknown) =>
      this.reportFailure(shouldKeepData ? 'read' : 'wipe', error),
    );
    await this.sessionCleanup;
  }

  private async cleanUpSession(member: MemberSession, shouldKeepData: boolean): Promise<void> {
    await member.persister.close();
    if (shouldKeepData) await this.services.tokenStore.removeToken();
    else await wipeDevice(this.services, member, member.store);
  }

  private reportFailure(operation: StorageOperation, error: unknown): void {
    this.setState({ status: 'storage_failed', operation, error });
  }

  private setState(state: SessionState): void {
    this.state.setState(state, true);
  }
}
