import { CONNECTION_COLORS } from '../../../src/lib/connection/Connection';
import {
  createColorAllocator,
  getInitials,
} from '../../../src/lib/connectionList/connectionAvatar';

test.each([
  ['Cache EU', 'CE'],
  ['Sessions', 'SE'],
  ['cache-eu-2', 'C2'],
  ['[ärger]', 'ÄR'],
  ['缓存服务', '缓存'],
  ['🔥 Queue', 'QU'],
  ['🔥', '🔥'],
  ['x', 'X'],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('uses every color before it repeats one', () => {
  const allocateColor = createColorAllocator([]);

  const colors = CONNECTION_COLORS.map((_, index) => allocateColor(`${index}`));

  expect(colors).toEqual(CONNECTION_COLORS);
});

test('avoids the color of a connection with the same initials', () => {
  const allocateColor = createColorAllocator(
    CONNECTION_COLORS.map((color, index) => ({
      color,
      name: `Shard ${index}`,
    })),
  );

  expect(allocateColor('Sessions 0')).toBe('blue');
});
