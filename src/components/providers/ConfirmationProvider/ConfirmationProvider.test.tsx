import {screen, userEvent} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {Button} from '@/components/blocks/Button/Button';
import {useConfirmation} from '@/hooks/useConfirmation';

const OPTIONS = {title: 'Leave?', message: 'You lose access to the chat.', confirmLabel: 'Leave'};

function Requester({onResult}: {onResult: (isConfirmed: boolean) => void}) {
  const requestConfirmation = useConfirmation();
  return <Button label="Request" onPress={() => requestConfirmation(OPTIONS).then(onResult)} />;
}

test.each([
  ['Leave', true],
  ['Cancel', false],
  ['Close', false],
])('%s resolves the confirmation to %s', async (name, expected) => {
  const onResult = jest.fn();
  await renderBlock(<Requester onResult={onResult} />);
  await userEvent.press(screen.getByRole('button', {name: 'Request'}));

  await userEvent.press(screen.getByRole('button', {name}));

  expect(onResult.mock.calls).toEqual([[expected]]);
});
