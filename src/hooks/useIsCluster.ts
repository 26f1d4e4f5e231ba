import { useAppSelector } from './useAppStore';

export function useIsCluster(): boolean {
  return useAppSelector((state) => state.session.profile?.mode === 'cluster');
}
