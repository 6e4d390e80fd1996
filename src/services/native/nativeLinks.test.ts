import * as Linking from 'expo-linking';

import { nativeLinks } from './nativeLinks';

jest.mock('expo-linking', () => ({ getLinkingURL: () => 'tenfold://points', addEventListener: jest.fn() }));

test('onLink delivers the launch URL, then each later URL', () => {
  const handler = jest.fn();

  nativeLinks.onLink(handler);
  Linking.addEventListener.mock.lastCall[1]({ url: 'tenfold://offers/1' });

  expect(handler.mock.calls).toEqual([['tenfold://points'], ['tenfold://offers/1']]);
});
