import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {Button} from '@/components/blocks/Button/Button';
import {useToast} from '@/hooks/useToast';

function ToastButtons() {
  const toast = useToast();
  return (
    <>
      <Button label="Succeed" onPress={() => toast.showSuccess('Saved')} />
      <Button label="Fail" onPress={() => toast.showError('Not saved')} />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('replaces the current toast with the next one', async () => {
  await renderBlock(<ToastButtons />);

  fireEvent.press(screen.getByRole('button', {name: 'Succeed'}));
  fireEvent.press(screen.getByRole('button', {name: 'Fail'}));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not saved/);
});

test('removes the toast after its timeout', async () => {
  await renderBlock(<ToastButtons />);
  fireEvent.press(screen.getByRole('button', {name: 'Succeed'}));

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.queryByRole('alert')).toBeNull();
});
