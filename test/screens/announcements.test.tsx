import { AccessibilityInfo, Platform } from 'react-native';
import { addServer, launchApp } from './renderApp';

test('a field error is announced explicitly only on iOS, which has no live regions', async () => {
  await launchApp();

  await addServer('http://mobile.agency.example');

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock
    .calls;
  expect(announcements.map(([message]) => message)).toEqual(
    Platform.OS === 'ios' ? [expect.stringContaining('must start with https')] : [],
  );
});
