import {fireEvent, screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {SegmentedControl} from './SegmentedControl';

const OPTIONS = [
  {value: 'outing', label: 'Outing'},
  {value: 'race', label: 'Race'},
];

test('checks only the selected option', async () => {
  await renderBlock(
    <SegmentedControl label="Type" options={OPTIONS} value="race" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent('Race');
});

test('reports the value of the pressed option', async () => {
  const onChange = jest.fn();
  await renderBlock(
    <SegmentedControl label="Type" options={OPTIONS} value="race" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', {name: 'Outing'}));

  expect(onChange).toHaveBeenCalledWith('outing');
});
