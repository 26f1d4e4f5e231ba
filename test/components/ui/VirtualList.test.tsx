import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { VirtualList } from '../../../src/components/ui/VirtualList';

function List({ rows }: { rows: string[] }) {
  return (
    <VirtualList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

test('ignores a late layout event of a row that was removed', async () => {
  await render(<List rows={['first', 'second', 'third']} />);
  const { onLayout } = (await screen.findByText('third')).parent.props;
  await screen.rerender(<List rows={['first']} />);

  const layout = { x: 0, y: 0, width: 400, height: 20 };

  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
