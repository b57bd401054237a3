import {fireEvent, screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {SwitchRow} from './SwitchRow';

test('reports the opposite value when pressed', async () => {
  const onChange = jest.fn();
  await renderBlock(<SwitchRow title="Reminders" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', {name: 'Reminders', checked: true}));

  expect(onChange).toHaveBeenCalledWith(false);
});
