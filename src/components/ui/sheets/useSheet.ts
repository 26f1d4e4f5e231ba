import { SheetContext, type ShowSheet } from '../../../contexts/SheetContext';
import { useRequiredContext } from '../../../contexts/useRequiredContext';

export function useSheet(): ShowSheet {
  return useRequiredContext(SheetContext, 'SheetProvider');
}
