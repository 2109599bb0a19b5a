import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ApiError } from '#core/api-error.ts';
import { openApp, press, signIn, wait } from '#dev/local/open-app.ts';
import { services } from '@/data/services';

beforeEach(() => signIn());

async function signOut() {
  await act(() => services.auth.signOut());
  await wait();
}

test('a change that the end of a sign-in takes back is not shown to the next member', async () => {
  await openApp('/settings/alerts');
  await press('Brunch', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Brunch' })).toBeChecked();
  const saving = Promise.withResolvers();
  services.data.call.mockReturnValueOnce(saving.promise);
  await press('Coffee', 'checkbox');
  await signOut();
  saving.reject(new ApiError(401, { code: 'signed_out', message: '' }));
  await wait();

  await act(() => signIn('kim@example.org'));
  await wait();
  const slowRead = Promise.withResolvers();
  services.data.call.mockReturnValueOnce(slowRead.promise);
  await act(() => router.navigate('/settings/alerts'));
  await wait();
  expect(services.data.call).toHaveBeenLastCalledWith('GET /me/alerts', undefined);
  expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
});

test('a question that names someone does not outlast the sign-in', async () => {
  await openApp('/people/lea');
  await press('Remove Connection');
  expect(screen.queryAllByText('Remove Lea?')).toHaveLength(1);
  await signOut();
  expect(screen.queryAllByText('Remove Lea?')).toHaveLength(0);
});
