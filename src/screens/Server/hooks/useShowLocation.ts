import { useNavigation } from '@react-navigation/native';
import type { ServerLocation } from '../../../lib/server/ServerLocation';
import type { ScreenProps } from '../../../routes';

/** The returned function changes the tab or the node, and keeps whichever it does not name. */
export function useShowLocation() {
  const navigation = useNavigation<ScreenProps<'Server'>['navigation']>();
  return (location: ServerLocation) =>
    navigation.setParams({
      client: undefined,
      parameter: undefined,
      ...location,
    });
}
