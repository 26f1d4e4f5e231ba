import { screen, within } from '@testing-library/react-native';
import { publishFromBar, renderSubscribed } from '../support/pubSubActions';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

test('a message published to a subscribed pattern appears in the feed with its time', async () => {
  await renderSubscribed('news.*', { server });

  await publishFromBar('news.x', 'hi');

  expect(
    await screen.findByText('Delivered to 1 subscribers'),
  ).toBeOnTheScreen();
  const row = within(await screen.findByRole('button', { name: /^news\.x/ }));
  expect(row.getByText('hi')).toBeOnTheScreen();
  expect(row.getByText(/^\d\d:\d\d:\d\d\.\d{3}$/)).toBeOnTheScreen();
});
