import { useEffect, useState } from 'react';
import { JobSlot } from '../lib/JobSlot';

/** The slot is stable, and its job is aborted when the component unmounts. */
export function useJobSlot(): JobSlot {
  const [slot] = useState(() => new JobSlot());
  useEffect(() => () => slot.abort(), [slot]);
  return slot;
}
