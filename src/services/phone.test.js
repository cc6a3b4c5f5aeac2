import notifee from '@notifee/react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { aGoal } from '../../dev/data/records';
import { createMemoryServer } from '../../dev/standIns/memoryServer';
import { createGoogleSignIn } from './google';
import { createReminders } from './reminders';

// The release entry and its adapters, with only the native side of each library replaced.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'app.furlong' }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_, text) => require('node:crypto').hash('sha256', text, 'base64'),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key),
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('../../dev/testing/sqlite').sqliteOn(new Map()).open,
}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

function googleApproves() {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=granted&state=${new URL(url).searchParams.get('state')}`,
  }));
  global.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => ({ id_token: 'from-google', access_token: 'unused' }),
  }));
}

async function signInThroughReleaseEntry(entitlement, records = []) {
  const account = createMemoryServer().accountOf('phone');
  await account.push(records);
  const routes = {
    'post /auth/google': ({ data }) =>
      JSON.parse(data).idToken === 'from-google' && {
        token: 'session',
        user: account.user,
        entitlement,
      },
    'get /entitlement': () => ({ entitlement }),
    'get /sync': ({ params }) => account.pull(params.since),
    'post /sync': ({ data }) => account.push(JSON.parse(data).changes),
  };
  axios.defaults.adapter.mockImplementation(async (request) => ({
    status: 200,
    data: await routes[`${request.method} ${request.url}`]?.(request),
  }));
  googleApproves();

  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await press('button', /Sign in/);
}

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(2_000));
}

async function signOut() {
  await press('button', /^Sign out/);
  await screen.findByRole('button', { name: /Sign in/ });
}

beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00') });
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  axios.defaults.adapter = jest.fn();
  require('../../index');
});

describe('the release entry', () => {
  test('signs in with Google by PKCE, and says that no store is connected', async () => {
    await signInThroughReleaseEntry(null);
    await screen.findByText(/isn’t connected to an app store/);
    expect(openAuthSessionAsync.mock.lastCall[0]).toMatch(
      /^https:\/\/accounts\.google\.com.*code_challenge=/,
    );
    expect(fetch.mock.lastCall[1].body).toMatch('code_verifier=');
    expect(setItemAsync.mock.lastCall[1]).toBe('session');
    await signOut();
  });

  test('ticks a habit, draws its milestone, and picks a day with the phone’s picker', async () => {
    await signInThroughReleaseEntry(
      { status: 'active', plan: 'yearly', periodEndsAt: '2028-01-01' },
      aGoal().records,
    );
    await press('checkbox', /^Morning run/);
    await press('button', /^Open Run 10 km, 20/);
    await screen.findByRole('img', { name: /^Chart of progress/ });
    await press('button', 'Edit milestone');
    await press('button', /^Deadline/);
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date('2027-04-25T23:59'),
    );
    await press('button', 'Done');
    expect(
      await screen.findByRole('button', { name: 'Deadline: April 25, 2027' }),
    ).toBeOnTheScreen();
  });
});

describe('Google sign-in', () => {
  const google = createGoogleSignIn({
    clientId: 'client',
    redirectUri: 'app.furlong:/oauthredirect',
  });

  test('is silent when the user backs out', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await google.requestIdToken()).toBeNull();
  });

  test('gives up on the exchange after 15 seconds', async () => {
    googleApproves();
    fetch.mockReturnValue(new Promise(() => {}));
    const outcome = google.requestIdToken().catch(({ reason }) => reason);
    await jest.advanceTimersByTimeAsync(15_100);
    expect(await outcome).toBe('timeout');
  });
});

test('Android’s reminders replace the last, leave out the past, and keep users’ text as text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getTriggerNotificationIds.mockResolvedValue(['obsolete', 'later']);
  const reminder = {
    id: 'later',
    at: Date.now() + 60_000,
    title: '<b>Run</b>',
    body: 'Fish & chips',
  };
  await createReminders().replaceAll([{ ...reminder, id: 'past', at: Date.now() }, reminder]);
  expect(notifee.cancelTriggerNotifications).toHaveBeenLastCalledWith(['obsolete']);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: 'later', title: '&lt;b&gt;Run&lt;/b&gt;', body: 'Fish &amp; chips' },
      { timestamp: reminder.at },
    ],
  ]);
});
