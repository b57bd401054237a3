import {fireEvent, screen} from '@testing-library/react-native';
import {renderBlock} from '@tests/support/renderBlock';
import {Linking} from 'react-native';
import {LinkedText} from './LinkedText';

test('opens an address without a scheme over https', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await renderBlock(<LinkedText>Route: example.org/trace.</LinkedText>);

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenLastCalledWith('https://example.org/trace');
});

test('shows a toast when the link cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
  await renderBlock(<LinkedText>https://example.org</LinkedText>);

  fireEvent.press(screen.getByRole('link'));

  expect(await screen.findByRole('alert')).toHaveTextContent('This link couldn’t be opened.', {
    exact: false,
  });
});

test.each(['ftp://example.org/trace', 'nora@example.org', 'tel:0639981234'])(
  'does not link %s',
  async (text) => {
    await renderBlock(<LinkedText>{text}</LinkedText>);

    expect(screen.queryByRole('link')).toBeNull();
  },
);
