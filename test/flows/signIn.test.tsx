import { screen } from '@testing-library/react-native';
import { FakeApp } from '../../dev/fakes/FakeApp';
import { TEST_ACCOUNT, TEST_PASSWORD } from '../../dev/fixtures/accountFixtures';
import { AuthError } from '../../src/networking/auth/AuthError';
import { requestCode, signInWithPassword, typeLatestCode } from '../support/accountActions';
import {
  advanceTime,
  applyChange,
  getRouteName,
  pressControl,
  renderApp,
  restartApp,
  setWindowSize,
  typeText,
} from '../support/renderApp';

const { email } = TEST_ACCOUNT;
let app;
let authClient;

beforeEach(async () => {
  app = await renderApp(new FakeApp({ isSignedIn: false }));
  authClient = app.services.backend.authClient;
  authClient.addUser(TEST_ACCOUNT, TEST_PASSWORD);
});

describe('sign-in with a password', () => {
  test('ignores the case of the address and spaces around it', async () => {
    await signInWithPassword(` ${email.toUpperCase()} `);

    expect(getRouteName()).toBe('ProjectList');
  });

  test('keeps the spaces around the password', async () => {
    authClient.users[0].password = ' padded password ';

    await signInWithPassword(email, ' padded password ');

    expect(getRouteName()).toBe('ProjectList');
  });

  test('lasts through a restart without a network', async () => {
    await signInWithPassword();
    authClient.isStalled = true;

    await restartApp();

    expect(getRouteName()).toBe('ProjectList');
  });

  test('shows an error beside each invalid field', async () => {
    await signInWithPassword('supervisor@example', '');

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('shows a wrong password inline', async () => {
    await signInWithPassword(email, 'incorrect');

    expect(screen.getByText(/The e-mail or password is wrong/)).toBeOnTheScreen();
  });

  test('leads an unverified account to code entry', async () => {
    jest.spyOn(authClient, 'signIn').mockRejectedValueOnce(new AuthError('unverifiedEmail'));

    await signInWithPassword();
    await typeLatestCode(authClient);

    expect(getRouteName()).toBe('ProjectList');
  });

  test('keeps the typed text on rotation', async () => {
    await typeText('E-mail', email);

    setWindowSize({ width: 844, height: 390 });

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});

describe('sign-in with a code', () => {
  test('creates the account of a new user', async () => {
    await pressControl('Create an account');
    await typeText('E-mail', 'driver@example.com');
    await pressControl('Send code');
    await typeLatestCode(authClient);

    expect(screen.getByText('Create your first project')).toBeOnTheScreen();
  });

  test('opens the account of a user who forgot the password', async () => {
    await signInWithPassword(email, 'incorrect');

    await pressControl('Forgot your password?');
    await pressControl('Send code');
    await typeLatestCode(authClient);

    expect(app.storage.userId).toBe(TEST_ACCOUNT.id);
  });

  test('requests the e-mail in the language of the app', async () => {
    await typeText('E-mail', email);
    await applyChange(() => app.appServices.settingsStore.setState({ language: 'de' }));

    await pressControl('Mit Code');
    await pressControl('Code senden');

    expect(authClient.sentCodes).toMatchObject([{ email, language: 'de' }]);
  });

  test('accepts a pasted code that contains spaces', async () => {
    await requestCode(email);

    await typeText('Sign-in code', ` ${[...authClient.getLatestCode(email)].join(' ')}\n`);

    expect(getRouteName()).toBe('ProjectList');
  });

  test('accepts a code that was requested before a restart', async () => {
    await requestCode(email);
    await restartApp();

    await pressControl('With code');
    await typeText('E-mail', email);
    await pressControl('I already have a code');
    await typeText('Sign-in code', authClient.sentCodes[0].code);

    expect(getRouteName()).toBe('ProjectList');
  });

  test.each([
    ['wrongCode', /This code is wrong/],
    ['expiredCode', /This code has expired/],
    ['tooManyAttempts', /Too many wrong codes/],
    ['rateLimited', /Too many tries/],
  ])('shows the reason %s inline', async (reason, expectedMessage) => {
    await requestCode(email);
    authClient.failureReason = reason;

    await typeLatestCode(authClient);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('clears a refused code for the next attempt', async () => {
    await requestCode(email);

    await typeText('Sign-in code', '000000');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('keeps the address and offers a retry when the server is unreachable', async () => {
    authClient.failureReason = 'unreachable';
    await requestCode(email);
    authClient.failureReason = null;

    await pressControl('Try again');

    expect(authClient.sentCodes).toMatchObject([{ email }]);
  });

  test('keeps the code and offers a retry when the server is unreachable', async () => {
    await requestCode(email);
    authClient.failureReason = 'unreachable';
    await typeLatestCode(authClient);
    authClient.failureReason = null;

    await pressControl('Try again');

    expect(getRouteName()).toBe('ProjectList');
  });

  test('sends one request for a double tap', async () => {
    authClient.isStalled = true;
    const sendSignInCode = jest.spyOn(authClient, 'sendSignInCode');

    await requestCode(email);
    await pressControl('Send code');

    expect(sendSignInCode).toHaveBeenCalledTimes(1);
  });

  test('offers a new code after 30 s', async () => {
    await requestCode(email);
    await advanceTime(30_000);

    await pressControl('Send a new code');

    expect(authClient.sentCodes).toHaveLength(2);
    expect(screen.getByText(/a new code in 30 s/)).toBeOnTheScreen();
  });
});
