import { useAppSelector } from '../../../hooks/useAppStore';

export function useIsCluster(): boolean {
  return useAppSelector((state) => state.session.profile?.mode === 'cluster');
}
