import { useForm } from 'react-final-form';
import type { ConnectionFormValues } from '../../../lib/connectionList/connectionForm';

/** The returned function changes several fields in one update. */
export function useChangeValues() {
  const form = useForm();
  return (changes: Partial<ConnectionFormValues>) =>
    form.batch(() => {
      for (const [name, value] of Object.entries(changes)) {
        form.change(name, value);
      }
    });
}
