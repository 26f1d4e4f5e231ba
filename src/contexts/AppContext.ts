import { createContext } from 'react';
import type { StoreContext } from '../store/AppThunk';
import { useRequiredContext } from './useRequiredContext';

export const AppContext = createContext<StoreContext | undefined>(undefined);

export function useAppContext(): StoreContext {
  return useRequiredContext(AppContext, 'AppContext');
}
