import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {useState} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {TextField} from '@/components/blocks/TextField/TextField';
import {Sheet} from './Sheet';

function NoteEditor({endsWithInput = false}) {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Ask to join"
        endsWithInput={endsWithInput}
      >
        <TextField label="Note" value={note} onChangeText={setNote} />
      </Sheet>
    </>
  );
}

async function openSheet(endsWithInput = false) {
  await renderBlock(<NoteEditor endsWithInput={endsWithInput} />);
  await userEvent.press(screen.getByRole('button', {name: 'Open'}));
}

test('renders no content while closed', async () => {
  await renderBlock(<NoteEditor />);

  expect(screen.queryByText('Ask to join')).toBeNull();
});

test('hides the screen from screen readers while open', async () => {
  await openSheet();

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

test('removes its content after Close', async () => {
  await openSheet();

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.queryByText('Ask to join')).toBeNull();
});

test('removes its content when the closing animation never reports its end', async () => {
  await openSheet();
  fireEvent(screen.UNSAFE_getByProps({enablePanDownToClose: true, accessible: false}), 'change', 0);

  await userEvent.press(screen.getByRole('button', {name: 'Close'}));

  await waitFor(() => expect(screen.queryByText('Ask to join')).toBeNull());
});

test('updates a controlled input whose state is outside the sheet', async () => {
  await openSheet();

  await userEvent.type(screen.getByLabelText('Note'), 'Hello');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hello');
});

test.each([
  {endsWithInput: true, event: 'focus', expectedCount: 1},
  {endsWithInput: true, event: 'blur', expectedCount: 0},
  {endsWithInput: false, event: 'focus', expectedCount: 0},
])(
  'scrolls to its end $expectedCount times on a resize after $event, with endsWithInput $endsWithInput',
  async ({endsWithInput, event, expectedCount}) => {
    await openSheet(endsWithInput);
    fireEvent(screen.getByLabelText('Note'), event, {nativeEvent: {target: 1}});
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const scrollToEnd = jest.spyOn(scrollView.instance, 'scrollToEnd').mockClear();

    fireEvent(scrollView, 'layout', {nativeEvent: {layout: {width: 390, height: 400}}});

    expect(scrollToEnd).toHaveBeenCalledTimes(expectedCount);
  },
);
