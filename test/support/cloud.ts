import { act, fireEventAsync, screen } from '@testing-library/react-native';

import type { Profile, Robot } from '@/domain/records';

import { unwrapResult } from '../fakes/cloud/cloudResults';
import { createFakeCloud } from '../fakes/createFakeCloud';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeTokenStore } from '../fakes/createFakeTokenStore';
import { installFakeFrameClock } from './fakeFrameClock';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export const EMAIL = 'sam@family.test';

type Options = Omit<NonNullable<Parameters<typeof renderApp>[0]>, 'services'> & {
  isSignedIn?: boolean;
  serviceOverrides?: Partial<FakeServices>;
};

/** Completes the requests in progress. TanStack Query reports their results from a timer. */
export async function flushRequests(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressAndFlush(name: string | RegExp, role?: string): Promise<void> {
  await pressButton(name, role);
  await flushRequests();
}

/** Renders the app on a fake cloud and a fake frame clock. The account is that of `EMAIL`. */
export async function renderWithCloud({
  isSignedIn = false,
  serviceOverrides,
  ...options
}: Options) {
  installFakeFrameClock();
  const cloud = createFakeCloud();
  const credentials = isSignedIn ? { ...cloud.signIn(EMAIL), email: EMAIL } : null;
  const services = createFakeServices({
    cloudApi: cloud.createApi(),
    tokenStore: createFakeTokenStore(credentials),
    ...serviceOverrides,
  });
  const app = await renderApp({ ...options, services });
  await flushRequests();

  const api = cloud.createApi();
  const { token } = cloud.signIn(EMAIL);
  const otherDevice = {
    putProfile: (profile: Profile) => unwrapResult(api.putProfile(token, profile)),
    putRobot: (robot: Robot) => unwrapResult(api.putRobot(token, robot)),
    deleteProfile: (profileId: string) => unwrapResult(api.deleteProfile(token, profileId)),
    fetchChanges: () => unwrapResult(api.fetchChanges(token, null)),
  };
  return { ...app, cloud, otherDevice };
}

export async function submitEmail(input = EMAIL): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText('E-mail address'), input);
  await pressAndFlush('Send code');
}

export async function enterCode(input: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText('Six-digit code'), input);
  await flushRequests();
}

/** Answers the recordings question and requests a code. */
export async function requestCode(email = EMAIL, answer = /^Yes/): Promise<void> {
  await pressButton(answer, 'radio');
  await pressButton('Continue');
  await submitEmail(email);
}
