import { fireEvent, screen } from '@testing-library/react-native';
import { setUpBackButton } from '../../support/deviceEvents';
import { renderApp } from '../../support/renderApp';
import { openSection, pressButton } from '../../support/screenActions';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();
const pressBack = setUpBackButton();

beforeEach(() => server.run('MSET', 'a:1', 'first', 'b:1', 'second'));

test('a pattern chosen in Analysis lists only its own keys', async () => {
  await server.run('SET', 'a:1:lock', 'x');
  await renderApp({ server });
  await openSection('Analysis');
  await pressButton('Analyze');
  await screen.findByText('Covers all of db 0');

  await pressButton(/^a:\*, /);
  await pressButton('Show keys');

  expect(
    await screen.findByText('1 match in 3 keys · other patterns left out'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Pattern')).toHaveDisplayValue('a:*');
});

test('a match of Search in values opens its key', async () => {
  await renderApp({ server });
  await pressButton('List options');
  await pressButton('Search in values');
  await fireEvent.changeText(
    await screen.findByLabelText('Text to find'),
    ' SEC ',
  );
  await pressButton('Search');
  await screen.findByText('sec');

  await pressButton('b:1');

  expect(await screen.findByDisplayValue('second')).toBeOnTheScreen();
});

test('Search in values offers Search again once its text is edited', async () => {
  await renderApp({ server });
  await pressButton('List options');
  await pressButton('Search in values');
  const field = await screen.findByLabelText('Text to find');
  await fireEvent.changeText(field, 'third');
  await pressButton('Search');
  await screen.findByText('No matches');

  await fireEvent.changeText(field, 'fir');
  await pressButton('Search');

  expect(await screen.findByText('fir')).toBeOnTheScreen();
});

test('the Back button of Android returns from a key to the list', async () => {
  await renderApp({ server });
  await pressButton('a:1');
  await screen.findByDisplayValue('first');

  await pressBack();

  expect(await screen.findByRole('button', { name: 'b:1' })).toBeOnTheScreen();
});

test('the Back button of Android ends multi-select', async () => {
  await renderApp({ server });
  await fireEvent(
    await screen.findByRole('button', { name: 'a:1' }),
    'longPress',
  );
  await screen.findByText('1 selected');

  await pressBack();

  expect(
    await screen.findByRole('heading', { name: 'Keys' }),
  ).toBeOnTheScreen();
});
