import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import type { SectionName, SectionParams } from '../routes';

/**
 * The returned function closes the pushed screens and shows a section, or the
 * current one if none is named. Without `params`, the section is as it was left.
 */
export function useOpenSection() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends SectionName>(screen?: Name, params?: SectionParams[Name]) => {
      Keyboard.dismiss();
      const merge = params === undefined;
      navigation.dispatch(
        StackActions.popTo('Sections', screen && { screen, params, merge }),
      );
    },
    [navigation],
  );
}
