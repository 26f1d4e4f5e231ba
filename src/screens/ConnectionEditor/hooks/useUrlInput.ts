import { useForm } from 'react-final-form';
import { showErrorToast } from '../../../components/ui';
import { useReadClipboard } from '../../../hooks/useReadClipboard';
import {
  applyConnectionUrl,
  type ConnectionFormValues,
} from '../../../lib/connectionList/connectionForm';
import { parseConnectionUrl } from '../../../lib/connectionList/parseConnectionUrl';
import { useChangeValues } from './useChangeValues';

/** Fills the form from a URL or `host:port`, in the clipboard or in the host field. */
export function useUrlInput() {
  const form = useForm<ConnectionFormValues>();
  const changeValues = useChangeValues();
  const readClipboard = useReadClipboard();

  const applyUrl = (text: string) => {
    const url = parseConnectionUrl(text);
    changeValues(applyConnectionUrl(form.getState().values, url));
  };

  const pasteUrl = () => readClipboard().then(applyUrl).catch(showErrorToast);

  const expandHost = () => {
    const { host, sentinelEnabled } = form.getState().values;
    if (sentinelEnabled) return;
    try {
      applyUrl(host);
    } catch {
      // A plain host needs no change, and validation names the fault of anything else.
    }
  };

  return { pasteUrl, expandHost };
}
