import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { AppError } from '../lib/errors';

/** The returned function rejects with `connections.clipboardEmpty` if there is no text. */
export function useReadClipboard() {
  const { clipboard } = useServices();
  return useCallback(async () => {
    const text = await clipboard.getText();
    if (text.trim() !== '') return text;
    throw new AppError('connections.clipboardEmpty', 'Clipboard has no text');
  }, [clipboard]);
}
