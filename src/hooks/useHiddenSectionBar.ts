import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { SectionOptions } from '../routes';

/** For a view that covers its section as a pushed screen would. */
export function useHiddenSectionBar(isSectionBarHidden: boolean): void {
  const navigation = useNavigation<{
    setOptions: (options: SectionOptions) => void;
  }>();
  useEffect(() => {
    navigation.setOptions({ isSectionBarHidden });
    return () => navigation.setOptions({ isSectionBarHidden: false });
  }, [isSectionBarHidden, navigation]);
}
