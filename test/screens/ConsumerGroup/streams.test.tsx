import { fireEvent, screen } from '@testing-library/react-native';
import { openKeyDetail } from '../../support/openKeyDetail';
import { pressButton, typeText } from '../../support/screenActions';
import { listPending, seedGroup } from '../../support/seedGroup';
import { setUpServer } from '../../support/setUpServer';

const server = setUpServer();

async function openStream() {
  await seedGroup(server, 5, 3);
  await openKeyDetail('k', { server });
}

async function openGroup() {
  await openStream();
  await pressButton(/1 consumer/);
  await screen.findByText('Oldest pending');
}

test('Select all acknowledges the range that the confirmation names', async () => {
  await openGroup();

  await pressButton('Select all');
  await pressButton('Acknowledge 3');
  await screen.findByText(/from 1-0 to 3-0/);
  await pressButton('Acknowledge');

  await screen.findByText('3 entries acknowledged.');
  await screen.findByText('Nothing is pending');
});

test('a selected entry is claimed for a new consumer', async () => {
  await openGroup();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Select 2-0' }));
  await pressButton('Claim 1');
  await screen.findByText(/only changes the owner/);
  await typeText('Another consumer', 'c2 ');
  await pressButton('Claim');

  await screen.findByText('1 entry claimed.');
  expect(await listPending(server)).toContain('2-0 c2 1');
});

test('a consumer without pending entries does not speak for its group', async () => {
  await openGroup();
  await pressButton(/^c1.*Last seen/);
  await pressButton('Select all');

  await pressButton('Claim 3');
  await typeText('Another consumer', 'c2');
  await pressButton('Claim');

  await screen.findByText('This consumer has nothing pending');
});

test('a pending entry opens its content', async () => {
  await openGroup();

  await pressButton(/^2-0.*delivered once/);

  await screen.findByText('order-2');
});

test('deleting a consumer names its pending entries', async () => {
  await openGroup();

  await pressButton(/^c1.*Last seen/);
  await pressButton('Delete consumer');
  await screen.findByText(/has 3 pending entries/);
  await pressButton('Delete');

  await screen.findByText('This group has no consumers.');
});

test('a move to the end says how many entries it skips', async () => {
  await openGroup();

  await pressButton('Group actions');
  await pressButton(/Move position/);
  await pressButton('Continue');
  await screen.findByText('Skip 2 unread entries?');
  await pressButton('Move');

  await screen.findByText('Position moved');
});

test('a trim names what a group has not read', async () => {
  await openStream();

  await pressButton('Trim');
  await typeText('Entries to keep', '1');
  await pressButton('Continue');
  await screen.findByText(/hasn’t read 1 of them/);
  await pressButton('Remove');

  await screen.findByText('4 entries removed.');
});

test('a new group is listed', async () => {
  await openStream();

  await pressButton('New group');
  await typeText('Group name', 'audit');
  await pressButton('Create');

  await screen.findByRole('button', { name: /^audit/ });
});

test('a jump lists the entries from an ID on', async () => {
  await openStream();

  await pressButton('Jump');
  await typeText('ID or time', '2-0');
  await pressButton('Go');

  await screen.findByText('Newer entries aren’t listed.');
  expect(screen.queryByText('order=order-3')).toBeNull();
});

test('Follow shows entries as they are added', async () => {
  await openStream();
  await pressButton('Follow');
  await screen.findByText('Following new entries');

  await server.run('XADD', 'k', '6-0', 'state', 'paid');
  await screen.findByText('state=paid');
  await server.run('XADD', 'k', '7-0', 'state', 'shipped');

  await screen.findByText('state=shipped');
  expect(screen.getByText('state=paid')).toBeOnTheScreen();
});
