import {fireEvent, screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {Stepper} from './Stepper';

async function renderStepper(value: number | null, isRequired = false) {
  const onChange = jest.fn();
  await renderBlock(
    <Stepper
      label="Maximum"
      min={2}
      max={500}
      value={value}
      isRequired={isRequired}
      onChange={onChange}
    />,
  );
  return onChange;
}

test.each([
  ['Increase', null, 2],
  ['Increase', 4, 5],
  ['Decrease', 4, 3],
  ['Decrease', 2, null],
  ['Decrease', 900, 500],
])('%s changes %s to %s', async (action, value, expected) => {
  const onChange = await renderStepper(value);

  fireEvent.press(screen.getByRole('button', {name: `${action}: Maximum`}));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  [' 40 ', 40],
  ['900', 900],
  ['', null],
])('reports the typed text "%s" as %s', async (text, expected) => {
  const onChange = await renderStepper(4);

  fireEvent.changeText(screen.getByLabelText('Maximum'), text);

  expect(onChange).toHaveBeenCalledWith(expected);
});

test('ignores text that is not an integer', async () => {
  const onChange = await renderStepper(4);

  fireEvent.changeText(screen.getByLabelText('Maximum'), '4,5');

  expect(onChange).not.toHaveBeenCalled();
});

test('disables Decrease at min when a value is required', async () => {
  await renderStepper(2, true);

  expect(screen.getByRole('button', {name: 'Decrease: Maximum'})).toBeDisabled();
});
