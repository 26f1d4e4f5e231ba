import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton, showErrorToast, useMenu } from '../../../components/ui';
import { useShare } from '../../../components/useShare';
import { useSession } from '../../../hooks/useSession';
import { listKnownSecrets } from '../../../lib/cli/maskSecrets';
import { formatEndpoint } from '../../../lib/connection/Connector';
import { useServerStatus } from '../hooks/useServerStatus';
import { formatIncidentReport } from '../incidentReport';
import type { TabProps } from '../ServerTab';

/** Shares the incident report. It asks about command arguments only if the report could hold some. */
export function ShareReportButton({ node }: TabProps) {
  const { t } = useTranslation(['server', 'common']);
  const session = useSession();
  const share = useShare();
  const showMenu = useMenu();
  const { status } = useServerStatus();
  const { reading } = status;

  const chooseArguments = () =>
    showMenu({
      title: t('report.menuTitle'),
      options: (['withoutArguments', 'withArguments'] as const).map((name) => ({
        value: name === 'withArguments',
        label: t(`report.${name}`),
        description: t(`report.${name}Description`),
      })),
    });

  const shareReport = async () => {
    if (reading === undefined) return;
    const hasCalls = reading.nodes.some(({ slowCalls }) => slowCalls?.length);
    const includesArguments = hasCalls && (await chooseArguments());
    if (includesArguments === undefined) return;
    const title = t('report.title', { name: session.connection.name });
    const text = formatIncidentReport(
      { ...status, reading },
      {
        title,
        address: node && formatEndpoint(node),
        argumentMask: includesArguments
          ? { knownSecrets: listKnownSecrets(await session.readSecrets()) }
          : undefined,
      },
    );
    await share({ title, text });
  };

  return (
    <IconButton
      icon={Share}
      label={t('common:share')}
      isDisabled={reading === undefined}
      onPress={() => shareReport().catch(showErrorToast)}
    />
  );
}
