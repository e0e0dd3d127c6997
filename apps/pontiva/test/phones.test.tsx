// The checks run as one file, because loading the app's modules takes longer than any of them.
import { queryCache } from '@/lib/cache/client';
import { useLoginState } from '@/lib/login/state';
import '@/lib/requests';
import './checks/routes';
import './checks/login';
import './checks/navigation';
import './checks/orders';
import './checks/comments-and-files';
import { mendNetwork } from './phone/network';

const complaints = [];

beforeAll(async () => {
  // Answers and socket events arrive when the server sends them, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  await useLoginState.persist.rehydrate();
});
beforeEach(() => void mendNetwork());
afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(() => queryCache.clear());
