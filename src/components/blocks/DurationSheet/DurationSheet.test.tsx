import {fireEvent, screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {DurationSheet} from './DurationSheet';

async function renderAndAddOneHour() {
  const onChange = jest.fn();
  await renderBlock(
    <DurationSheet
      isOpen
      onClose={jest.fn()}
      title="Duration"
      durationMin={70}
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByRole('adjustable', {name: 'Hours'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  return onChange;
}

test('reports the total minutes on Done', async () => {
  const onChange = await renderAndAddOneHour();

  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

  expect(onChange).toHaveBeenCalledWith(130);
});

test('reports nothing on Close', async () => {
  const onChange = await renderAndAddOneHour();

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onChange).not.toHaveBeenCalled();
});
