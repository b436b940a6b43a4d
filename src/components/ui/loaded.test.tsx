import { expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { PaletteProvider } from '@/components/layout/palette-provider';
import { useHasPainted } from '@/hooks/use-next-frame-value';
import { useRemote } from '@/hooks/use-remote';
import { useStored } from '@/hooks/use-stored';
import { GatewayError, NoConnection } from '@/services/api/api-client';
import { createQueryCache } from '@/stores/query-cache';
import { Loaded } from './loaded';

jest.mock('expo-router', () => ({}));
jest.mock('@/hooks/use-user', () => ({ useUserId: () => 'user-id' }));
jest.mock('@/hooks/use-wording', () => ({ useWording: () => ({ t: (key) => key }) }));

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const FRAME_MS = 17;

/** Mounts `children` one frame late, as `Screen` does. */
function LateBody({ children }) {
  return useHasPainted() && children;
}

function QueryScreen({ queryHook: useTestQuery }) {
  const query = useTestQuery();
  if (query.data) return null;
  return (
    <LateBody>
      <Loaded from={query}>{() => null}</Loaded>
    </LateBody>
  );
}

async function renderQuery(queryHook) {
  render(
    <QueryClientProvider client={createQueryCache()}>
      <QueryScreen queryHook={queryHook} />
    </QueryClientProvider>,
    { wrapper: PaletteProvider }
  );
  await act(async () => {});
  await act(async () => jest.advanceTimersByTime(FRAME_MS));
}

function renderError(error) {
  render(<Loaded from={{ error, refetch: jest.fn() }}>{() => null}</Loaded>, {
    wrapper: PaletteProvider,
  });
}

const rejectOffline = () => Promise.reject(new NoConnection('Network Error'));
const useOfflineRemote = () => useRemote(['key'], rejectOffline);
const useFailingStored = () =>
  useStored(['key'], [], () => Promise.reject(new Error('SQLITE_IOERR')));

test('a request that fails before the first frame shows its error', async () => {
  await renderQuery(useOfflineRemote);
  expect(screen.queryByText('common.needsConnection')).not.toBeNull();
});

test('a database read that fails before the first frame shows its error', async () => {
  await renderQuery(useFailingStored);
  expect(screen.queryByText('common.loadFailed')).not.toBeNull();
});

test('a lost connection has the offline icon', () => {
  renderError(new NoConnection('Network Error'));
  expect(screen.UNSAFE_queryAllByProps({ glyph: WifiOff }).length).toBe(1);
});

test('a gateway error has no offline icon', () => {
  renderError(new GatewayError('Request failed with status code 502'));
  expect(screen.UNSAFE_queryAllByProps({ glyph: WifiOff }).length).toBe(0);
});
