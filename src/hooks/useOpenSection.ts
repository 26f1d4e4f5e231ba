import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RouteParams, SectionName } from '../routes';
import { useAppStore } from './useAppStore';

/**
 * The returned function shows a drawer section. The section replaces all but
 * the bottom of the stack, which is Keys during a session and Connections
 * otherwise. Screens that are already in the stack keep their state.
 */
export function useOpenSection() {
  const navigation = useNavigation();
  const store = useAppStore();
  return useCallback(
    <Name extends SectionName>(
      sectionName: Name,
      params?: RouteParams[Name],
    ) => {
      const bottomName = store.getState().session.active
        ? 'Keys'
        : 'Connections';
      const currentRoutes = navigation.getState()?.routes ?? [];
      const routes = [...new Set([bottomName, sectionName])].map((name) => {
        const current = currentRoutes.find((route) => route.name === name);
        const newParams = name === sectionName ? params : undefined;
        return {
          name,
          key: current?.key,
          params: newParams ?? current?.params,
        };
      });
      navigation.dispatch(
        CommonActions.reset({ index: routes.length - 1, routes }),
      );
    },
    [navigation, store],
  );
}
