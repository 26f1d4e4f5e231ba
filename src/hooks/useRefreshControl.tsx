import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';
import { useAsyncAction } from './useAsyncAction';

/** The `refreshControl` of a list. It spins only for a reload that a pull started. */
export function useRefreshControl(
  reload: () => Promise<void>,
  isEnabled = true,
) {
  const { colors } = useTheme();
  const { run, isPending } = useAsyncAction(reload);
  return (
    <RefreshControl
      enabled={isEnabled}
      refreshing={isPending}
      tintColor={colors.secondaryText}
      colors={[colors.accentStroke]}
      progressBackgroundColor={colors.opaqueSurface}
      onRefresh={() => void run()}
    />
  );
}
