import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { Icon, ListRow } from '../ui';

/** A row that filters the list after it. A check mark replaces its chevron while it is selected. */
export function FilterRow(props: ComponentProps<typeof ListRow>) {
  const { isSelected } = props;
  return (
    <ListRow
      {...props}
      hasChevron={!isSelected}
      trailing={
        isSelected && <Icon icon={Check} size={16} color="accentText" />
      }
    />
  );
}
