import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RouteParams } from '../../routes';

/** The returned function opens a value full-screen, read-only. Close any sheet first. */
export function useValueViewer() {
  const navigation = useNavigation();
  return useCallback(
    (params: RouteParams['Value']) =>
      navigation.dispatch(StackActions.push('Value', params)),
    [navigation],
  );
}
