import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/logic/records';
import { createApiClient } from '@/services/api/client';
import { getErrorCode, getHttpStatus } from '@/services/api/errors';
import type { AppServices } from '@/services/device/appServices';
import { deleteMemberPhotos } from '@/services/photos/deleteMemberPhotos';
import {
  readSession,
  removeSession,
  writeSession,
  type StoredSession,
} from '@/storage/sessionStorage';
import { removeMemberData } from '@/storage/storageFormat';

import { openMemberSession, type MemberSession } from './memberSession';

export type SignOutReason = 'requested' | 'token_revoked' | 'account_deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'storage_failed'; error: unknown }
  | { status: 'signed_out'; reason?: SignOutReason; email?: string }
  | { status: 'signed_in'; member: MemberSession };

/** Owns the transitions between signed out and signed in. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ status: 'loading' }));

  constructor(private readonly services: AppServices) {}

  /** Opens the stored session. A failed read ends in `storage_failed` and writes nothing. */
  async loadSession(): Promise<void> {
    const { storage, tokenStore } = this.services;
    try {
      const [session, token] = await Promise.all([readSession(storage), tokenStore.getToken()]);
      if (session && token) {
        await this.openSession(session, token);
      } else if (session) {
        this.setState({ status: 'signed_out', reason: 'token_revoked', email: session.email });
      } else {
        // The iOS keychain survives a reinstall, so a token can outlive its session.
        await tokenStore.removeToken();
        this.setState({ status: 'signed_out' });
      }
    } catch (error) {
      this.setState({ status: 'storage_failed', error });
    }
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
    const api = createApiClient(this.services);
    const { data } = await api.post<Schemas['Session']>('/auth/verify', body);
    const session = { userId: data.userId, email: body.email, isNew: data.isNew };
    // The session is written first, so a token is never paired with another member's userId.
    await writeSession(this.services.storage, session);
    await this.services.tokenStore.setToken(data.token);
    await this.loadSession();
  }

  /** Revokes this device's token and wipes the session. */
  async signOut(member: MemberSession): Promise<void> {
    // Sign-out must work offline. An unrevoked token is unusable once its only copy is removed.
    const revocation = Promise.allSettled([member.api.post('/auth/logout', {})]);
    await this.wipeSession(member, 'requested');
    await revocation;
  }

  async deleteAccount(member: MemberSession): Promise<void> {
    await member.api.delete('/account');
    await this.wipeSession(member, 'account_deleted');
  }

  /** Signs out and removes all of the member's data from this device. */
  private async wipeSession(member: MemberSession, reason: SignOutReason): Promise<void> {
    const { storage, tokenStore, notifier, fileSharing, photoFiles } = this.services;
    this.setState({ status: 'signed_out', reason });
    await member.persister.close();
    await Promise.all([
      tokenStore.removeToken(),
      removeSession(storage),
      removeMemberData(storage, member.userId),
      deleteMemberPhotos(photoFiles, member.store),
      notifier.cancel(),
      fileSharing.deleteDownloads(),
    ]);
  }

  private async openSession(session: StoredSession, token: string): Promise<void> {
    const member = await openMemberSession(this.services, session, token);
    member.api.interceptors.response.use(undefined, async (error: unknown) => {
      if (getHttpStatus(error) === 401) await this.handleUnauthorized(member, error);
      throw error;
    });
    this.setState({ status: 'signed_in', member });
  }

  /** Signs out but keeps the local data, unless the account was deleted. */
  private async handleUnauthorized(member: MemberSession, error: unknown): Promise<void> {
    const state = this.state.getState();
    if (state.status !== 'signed_in' || state.member !== member) return;
    if (getErrorCode(error) === 'account_deleted') {
      await this.wipeSession(member, 'account_deleted');
      return;
    }
    this.setState({ status: 'signed_out', reason: 'token_revoked', email: member.email });
    await member.persister.close();
    await this.services.tokenStore.removeToken();
  }

  private setState(state: SessionState): void {
    this.state.setState(state, true);
  }
}
