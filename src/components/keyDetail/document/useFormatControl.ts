import { useTranslation } from 'react-i18next';
import type { ValueDisplay } from '../../value/useValueDisplay';
import type { FormatControl } from '../../value/ValueToolbar';
import type { DocumentDraftState } from './useDocumentDraft';

/** For a string, Format is a toggle. For a JSON key, it alternates with Minify. */
export function useFormatControl(
  { isFormatted, isIndented, changeFormat }: DocumentDraftState,
  display: ValueDisplay,
): FormatControl | undefined {
  const { t } = useTranslation('value');
  const { isJsonKey } = display;
  if (!display.isJson) return undefined;

  const isOn =
    display.view === 'text' && (isJsonKey ? isIndented : isFormatted);
  function toggleFormat() {
    changeFormat(!isOn);
    display.selectView('text');
  }
  return isJsonKey
    ? { label: t(isOn ? 'minify' : 'format'), onPress: toggleFormat }
    : { label: t('format'), isSelected: isOn, onPress: toggleFormat };
}
