import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useShare } from '../../../components/useShare';
import { formatDateTime } from '../../../lib/format';
import type { PollResult } from '../../../lib/server/StatusReader';
import { selectActiveConnectionName } from '../../../store/selectors';
import { formatListingReport, formatOverviewReport } from '../reports';
import type { Listing } from '../../../store/queries/serverQueries';
import type { Tab } from '../tabs';

interface ShareButtonProps {
  tab: Tab;
  /** The cluster node that is shown, if it is a single one. */
  address?: string;
  reading?: PollResult;
  listing?: Listing;
}

/** Shares the open tab as plain text. */
export function ShareButton({
  tab,
  address,
  reading,
  listing,
}: ShareButtonProps) {
  const { t } = useTranslation(['server', 'common']);
  const share = useShare();
  const name = useAppSelector(selectActiveConnectionName);
  const title = t('shareTitle', { tab: t(`tabs.${tab}`), name });

  const shareReport = (atMs: number, report: string) => {
    const heading = [title, address, formatDateTime(atMs)].filter(Boolean);
    return share({ title, text: `${heading.join('\n')}\n\n${report}\n` });
  };
  const shareTab = async () => {
    if (listing) {
      await shareReport(Date.now(), formatListingReport(listing));
    } else if (reading) {
      const report = formatOverviewReport(reading.nodes, address);
      await shareReport(reading.atMs, report);
    }
  };

  return (
    <IconButton
      icon={Share}
      label={t('common:share')}
      isDisabled={(tab === 'overview' ? reading : listing) === undefined}
      onPress={shareTab}
    />
  );
}
