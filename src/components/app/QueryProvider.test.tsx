import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { ServicesContext } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';

import { createNetworkStandIn } from '../../../dev/standIns/network';
import { QueryProvider } from './QueryProvider';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('hides a response that is cached after sign-out from the next member', async () => {
  const services = { network: createNetworkStandIn() };
  const state = createStore(() => ({ status: 'signed_in' }));
  const { result } = await renderHook(useQueryClient, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SessionContext value={{ state }}>
          <QueryProvider>{children}</QueryProvider>
        </SessionContext>
      </ServicesContext>
    ),
  });
  const previousClient = result.current;
  await act(async () => state.setState({ status: 'signed_out' }));

  previousClient.setQueryData(['post'], 'Held for review');
  await act(async () => state.setState({ status: 'signed_in' }));

  expect(result.current.getQueryData(['post'])).toBeUndefined();
});
