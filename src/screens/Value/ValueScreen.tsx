import { SessionHeader } from '../../components/SessionHeader';
import { Screen } from '../../components/ui';
import { ValueViewer } from '../../components/value/ValueViewer';
import type { ScreenProps } from '../../routes';

export function ValueScreen({ route }: ScreenProps<'Value'>) {
  return (
    <Screen>
      <SessionHeader title={route.params.title} leading="back" />
      <ValueViewer {...route.params} />
    </Screen>
  );
}
