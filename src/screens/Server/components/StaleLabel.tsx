import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { SectionLabel, useAnnouncement } from '../../../components/ui';
import { formatShortDateTime } from '../formatFigure';

/** Dates figures that are no longer current. The session's banner gives the cause. */
export function StaleLabel({ atMs }: { atMs: number }) {
  const { t } = useTranslation('server');
  const text = t('stale', { time: formatShortDateTime(atMs) });
  useAnnouncement(text);
  return <SectionLabel icon={ClockAlert} color="accentText" title={text} />;
}
