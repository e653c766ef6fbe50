import { TEST_ACCOUNT } from '../../fixtures/accountFixtures';
import { seedProject } from '../../fixtures/recordFixtures';
import type { Scenario, ScenarioContext } from '../scenario';

type PrepareState = (context: ScenarioContext) => Promise<void>;

function createSignInScenario(state: string, prepareState?: PrepareState): Scenario {
  return { name: `sign-in-${state}`, appOptions: { isSignedIn: false }, prepareState };
}

function createAccountScenario(state: string, prepareState?: PrepareState): Scenario {
  return {
    name: `account-${state}`,
    async prepareState(context) {
      await context.openRoute('Account');
      await prepareState?.(context);
    },
  };
}

async function requestCode({ pressControl, typeText }: ScenarioContext): Promise<void> {
  await pressControl('With code');
  await typeText('E-mail', TEST_ACCOUNT.email);
  await pressControl('Send code');
}

async function submitNewPassword(context: ScenarioContext, password: string): Promise<void> {
  await context.pressControl('Set or change password');
  await context.typeText('New password', password);
  await context.pressControl('Save');
}

export const accountScenarios: Scenario[] = [
  createSignInScenario('password'),
  createSignInScenario('wrong-password', async ({ pressControl, typeText }) => {
    await typeText('E-mail', TEST_ACCOUNT.email);
    await typeText('Password', 'incorrect');
    await pressControl('Sign in');
  }),
  createSignInScenario('new-account', ({ pressControl }) => pressControl('Create an account')),
  createSignInScenario('offline', context => {
    context.app.services.backend.authClient.failureReason = 'unreachable';
    return requestCode(context);
  }),
  createSignInScenario('code', async context => {
    await requestCode(context);
    await context.typeText('Sign-in code', '482');
  }),
  createSignInScenario('wrong-code', async context => {
    await requestCode(context);
    await context.typeText('Sign-in code', '482931');
  }),
  { name: 'sign-in-again', prepareState: ({ openRoute }) => openRoute('Reauthenticate') },
  createAccountScenario('default'),
  createAccountScenario('session-ended-long-name', async ({ app }) => {
    await app.appServices.accountStore
      ?.getState()
      .updateDisplayName(
        'Site supervisor for earthworks and asphalt, northern ring road, junctions 4 to 6',
      );
    app.services.backend.authClient.setSignedInUserId(null);
  }),
  createAccountScenario('display-name', ({ pressControl }) => pressControl('Display name')),
  createAccountScenario('password-invalid', context => submitNewPassword(context, 'short')),
  createAccountScenario('password-confirmation', context =>
    submitNewPassword(context, 'new-password'),
  ),
  createAccountScenario('sign-out-unsynced', ({ app, pressControl }) => {
    app.services.device.setOnline(false);
    seedProject(app.storage);
    return pressControl('Sign out');
  }),
  createAccountScenario('deletion', ({ pressControl }) => pressControl('Delete account')),
  {
    name: 'account-discard',
    async prepareState({ openRoute, pressControl, typeText }) {
      await openRoute('Account');
      await pressControl('Display name');
      await typeText('Your name', 'Night shift');
      await pressControl('Close');
    },
  },
];
