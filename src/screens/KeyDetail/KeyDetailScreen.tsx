import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KeyDetailPane } from '../../components/keyDetail/KeyDetailPane';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../routes';

export function KeyDetailScreen({ route }: ScreenProps<'KeyDetail'>) {
  const navigation = useNavigation();
  const [keyName, setKeyName] = useState(route.params.keyName);
  return (
    <Screen>
      <KeyDetailPane
        keyName={keyName}
        keyType={route.params.keyType}
        isSplitView={false}
        onClose={() => navigation.goBack()}
        onKeyNameChange={setKeyName}
      />
    </Screen>
  );
}
