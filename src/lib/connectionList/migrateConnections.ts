import * as v from 'valibot';
import {
  type Connection,
  CONNECTION_DEFAULTS,
  connectionSchema,
} from '../connection/Connection';
import { createColorAllocator } from './connectionAvatar';

/** Reads the connections of version 1, which had no color and no separators. */
export const version1ConnectionsSchema = v.pipe(
  v.array(v.omit(connectionSchema, ['color', 'separators'])),
  v.transform((items): Connection[] => {
    const allocateColor = createColorAllocator([]);
    return items.map((item) => ({
      ...item,
      color: allocateColor(item.name),
      separators: CONNECTION_DEFAULTS.separators,
    }));
  }),
);
