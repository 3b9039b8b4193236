import { screen } from '@testing-library/react-native';
import { createFakeServer } from '../support/fakeServer';
import { addServer, launchAndSignIn, launchApp, pressControl } from './renderApp';

test.each([
  ['Enter your code', { name: 'secondFactor' }],
  ['Choose your password', { name: 'passwordChange' }],
  [
    'Set up your authenticator',
    {
      name: 'enrollment',
      secret: 'JBSWY3DPEHPK3PXP',
      uri: 'otpauth://totp/diaz?secret=JBSWY3DPEHPK3PXP',
    },
  ],
  ['Save your recovery codes', { name: 'recoveryCodes', recoveryCodes: ['AAAAA-BBBBB'] }],
  ['Use notice', { name: 'useNotice', text: 'Authorized use only.' }],
])('the sign-in step "%s"', async (title, step) => {
  const server = createFakeServer();
  server.state.replyByRoute['POST /auth/login'] = { challenge: 'challenge', step };

  await launchAndSignIn(server);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['Forgot password', 'Reset your password'],
  ['I have a code', 'Set your password'],
])('"%s"', async (button, title) => {
  await launchApp();
  await addServer();
  await pressControl(button);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('Change password', async () => {
  await launchAndSignIn(createFakeServer());
  await pressControl('Settings', 'tab');
  await pressControl('Change password');

  expect(screen.getByLabelText('Current password')).toBeOnTheScreen();
});
