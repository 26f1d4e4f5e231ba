import { useRef, useState } from 'react';
import { useForm } from 'react-final-form';
import { showErrorToast } from '../../../components/ui';
import { useReadClipboard } from '../../../hooks/useReadClipboard';
import { parseHost } from '../../../lib/connectionList/address';
import {
  type ConnectionFormValues,
  splitSshHost,
} from '../../../lib/connectionList/connectionForm';
import {
  applyPastedConnection,
  type PasteNotice,
} from '../../../lib/connectionList/paste/applyPastedConnection';
import { parseConnectionText } from '../../../lib/connectionList/paste/parseConnectionText';
import { useChangeValues } from './useChangeValues';

export interface PasteReport {
  notices: PasteNotice[];
  unusedOptions?: string[];
}

/** Fills the form from connection text, in the clipboard or in the host field. */
export function usePastedInput() {
  const form = useForm<ConnectionFormValues>();
  const changeValues = useChangeValues();
  const readClipboard = useReadClipboard();
  const [report, setReport] = useState<PasteReport>({ notices: [] });
  /** The host that the form's credentials belong to, while the host field holds other text. */
  const lastHostRef = useRef(form.getState().values.host);

  const applyText = (text: string) => {
    const pasted = parseConnectionText(text);
    const previous = form.getState().values;
    const host = parseHost(previous.host) ?? lastHostRef.current;
    const { values, notices } = applyPastedConnection(
      { ...previous, host },
      pasted,
    );
    lastHostRef.current = values.host;
    changeValues(values);
    setReport({ notices, unusedOptions: pasted.unusedOptions });
    return notices;
  };

  const pasteClipboard = () =>
    readClipboard().then(applyText).catch(showErrorToast);

  /** Moves the parts of the text in either host field to their own fields. Returns true if that raised a notice. */
  const expandHosts = (): boolean => {
    const { values } = form.getState();
    changeValues(splitSshHost(values));
    if (values.sentinelEnabled) return false;
    try {
      return applyText(values.host).length > 0;
    } catch {
      // A plain host needs no change, and validation names the fault of anything else.
      lastHostRef.current = parseHost(values.host) ?? lastHostRef.current;
      return false;
    }
  };

  return { pasteClipboard, expandHosts, report };
}
