import axios, { type AxiosInstance } from 'axios';

import type { AppServices } from '@/services/device/appServices';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient(
  { apiUrl, httpAdapter }: Pick<AppServices, 'apiUrl' | 'httpAdapter'>,
  token?: string,
): ApiClient {
  return axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? getAuthorizationHeaders(token) : {},
  });
}
