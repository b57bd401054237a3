import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {Button} from './Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  await renderBlock(<Button label="Publish" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Publish'}));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each([{isBusy: true}, {isDisabled: true}])('ignores a press with %j', async (props) => {
  const onPress = jest.fn();
  await renderBlock(<Button label="Publish" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', {name: 'Publish'}));

  expect(onPress).not.toHaveBeenCalled();
});

test('exposes the busy state to screen readers', async () => {
  await renderBlock(<Button label="Publish" onPress={jest.fn()} isBusy />);

  expect(screen.getByRole('button', {name: 'Publish'})).toBeBusy();
});
