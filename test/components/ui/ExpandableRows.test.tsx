import { render, screen } from '@testing-library/react-native';
import { ExpandableRows, Text } from '../../../src/components/ui';
import { pressButton } from '../../support/screenActions';

const renderRows = (itemCount: number, isPinned?: (item: number) => boolean) =>
  render(
    <ExpandableRows
      items={Array.from({ length: itemCount }, (_, index) => index)}
      isPinned={isPinned}
      renderRow={(item) => <Text key={item}>Row {item}</Text>}
      footer={<Text>Footer</Text>}
    />,
  );

const countRows = () => screen.getAllByText(/^Row /).length;

test('shows a single further row instead of a button', async () => {
  await renderRows(4);
  expect(countRows()).toBe(4);
});

test('adds as many rows as its button names', async () => {
  await renderRows(200);
  await pressButton('Show 50 more');
  expect(countRows()).toBe(53);
});

test('shows a pinned row beyond the first rows', async () => {
  await renderRows(10, (item) => item === 8);
  expect(screen.getByText('Row 8')).toBeOnTheScreen();
});

test('shows the footer only after the last row', async () => {
  await renderRows(10);
  expect(screen.queryByText('Footer')).toBeNull();
  await pressButton('Show 7 more');
  expect(screen.getByText('Footer')).toBeOnTheScreen();
});
