import { useTranslation } from 'react-i18next';
import { Button, ProgressBar } from '../../../components/ui';

interface JobProgressProps {
  /** The accessibility label of the bar. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onStop: () => void;
}

export function JobProgress({ label, fraction, onStop }: JobProgressProps) {
  const { t } = useTranslation('record');
  return (
    <>
      <ProgressBar label={label} progress={fraction} />
      <Button variant="secondary" label={t('stop')} onPress={onStop} />
    </>
  );
}
