import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ApiError } from '#core/api-error.ts';
import { Button } from './Button';
import { confirm } from './confirm';
import { Overlays } from './Overlays';
import { Sheet } from './Sheet';
import { dismissToast } from './toast';

const press = (name, at?) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: at });

afterEach(() => act(dismissToast));

test('a button does nothing more until its work is done', async () => {
  const work = Promise.withResolvers();
  const save = jest.fn(() => work.promise);
  await render(<Button label="Save" onPress={save} />);
  await press('Save');
  await press('Save');
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button')).toBeBusy();

  await act(() => work.resolve());
  await press('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('the second tap of a double tap is dropped, even on another button', async () => {
  const [send, withdraw] = [jest.fn(), jest.fn()];
  await render(
    <>
      <Button label="Send" onPress={send} />
      <Button label="Withdraw" onPress={withdraw} />
    </>,
  );
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await press('Send', { pageX: 100, pageY: 700 });
  clock.mockReturnValue(1150);
  await press('Withdraw', { pageX: 104, pageY: 698 });
  expect([send.mock.calls.length, withdraw.mock.calls.length]).toEqual([1, 0]);

  clock.mockReturnValue(2000);
  await press('Withdraw', { pageX: 104, pageY: 698 });
  expect(withdraw).toHaveBeenCalledTimes(1);
  clock.mockRestore();
});

test("a failure is shown in the member's words", async () => {
  const fail = () => Promise.reject(new ApiError(0, { code: 'offline', message: 'fetch failed' }));
  await render(
    <>
      <Button label="Join" onPress={fail} />
      <Overlays root />
    </>,
  );
  await press('Join');
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('a question asked over a sheet is drawn once, and cancelling answers no', async () => {
  await render(
    <>
      <Sheet title="Guests" onClose={jest.fn()} />
      <Overlays root />
    </>,
  );
  let answer;
  await act(() => {
    answer = confirm({
      title: 'Remove Ana?',
      message: 'She loses her spot.',
      confirmLabel: 'Remove',
    });
  });
  expect(screen.getAllByText('Remove Ana?')).toHaveLength(1);
  await press('Cancel');
  expect(await answer).toBe(false);
});
