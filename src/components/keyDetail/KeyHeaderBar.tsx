import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Copy from 'lucide-react-native/icons/copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../contexts/AppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCanWrite } from '../../hooks/useCanWrite';
import { useSession } from '../../hooks/useSession';
import { includesPin, loadPins, togglePin } from '../../lib/browser/pins';
import type { ByteString } from '../../lib/bytes/byteString';
import { toExportText } from '../../lib/bytes/escapedText';
import type { KeyMetadata } from '../../lib/keys/keySnapshot';
import { selectIsConnected } from '../../store/selectors';
import { SessionHeader } from '../SessionHeader';
import { Header, IconButton, showToast, useMenu, useSheet } from '../ui';
import { useCopy } from '../useCopy';
import { KeyNameSheet } from './KeyNameSheet';
import { KeyTitle } from './KeyTitle';
import { ShareKeySheet } from './ShareKeySheet';

/** In seconds; 0 stands for off. */
const REFRESH_INTERVALS = [0, 2, 5, 15, 60];

interface KeyHeaderBarProps {
  keyName: ByteString;
  isSplitView: boolean;
  /** Undefined until the key has loaded, and if it is gone. */
  metadata?: KeyMetadata;
  refreshIntervalSeconds: number | null;
  onRefreshIntervalChange: (seconds: number | null) => void;
  onRefresh: () => Promise<void>;
  onBack?: () => void;
}

export function KeyHeaderBar({
  keyName,
  isSplitView,
  metadata,
  refreshIntervalSeconds,
  onRefreshIntervalChange,
  onRefresh,
  onBack,
}: KeyHeaderBarProps) {
  const { t } = useTranslation(['keyDetail', 'common', 'value']);
  const showMenu = useMenu();
  const showSheet = useSheet();
  const copy = useCopy();
  const { documents } = useAppContext();
  const { connectionId } = useSession();
  const canWrite = useCanWrite();
  const isConnected = useAppSelector(selectIsConnected);
  const selectedInterval = refreshIntervalSeconds ?? 0;

  const formatInterval = (count: number) =>
    count === 0 ? t('autoRefresh.off') : t('autoRefresh.every', { count });

  const chooseInterval = async () => {
    const seconds = await showMenu({
      title: t('autoRefresh.title'),
      options: REFRESH_INTERVALS.map((value) => ({
        value,
        label: formatInterval(value),
      })),
      selectedValue: selectedInterval,
    });
    if (seconds !== undefined) onRefreshIntervalChange(seconds || null);
  };

  const showActions = async () => {
    const pin = { kind: 'key', value: keyName } as const;
    const isPinned = includesPin(loadPins(documents, connectionId), pin);
    const action = await showMenu({
      options: [
        { value: 'copyName', label: t('actions.copyName'), icon: Copy },
        {
          value: 'pin',
          label: t(isPinned ? 'actions.unpin' : 'actions.pin'),
          icon: isPinned ? PinOff : Pin,
        },
        {
          value: 'share',
          label: t('value:shareKey.title'),
          icon: Share,
          isDisabled: !isConnected || !metadata,
        },
        {
          value: 'duplicate',
          label: t('duplicate.title'),
          icon: CopyPlus,
          isDisabled: !canWrite || !metadata,
        },
        {
          value: 'autoRefresh',
          label: t('autoRefresh.title'),
          icon: TimerReset,
          detail: formatInterval(selectedInterval),
        },
      ],
    });
    if (action === 'copyName') copy(toExportText(keyName));
    if (
      action === 'pin' &&
      includesPin(togglePin(documents, connectionId, pin), pin)
    ) {
      showToast({ message: t('actions.pinned') });
    }
    if (action === 'share' && metadata) {
      await showSheet<void>((close) => (
        <ShareKeySheet
          keyName={keyName}
          metadata={metadata}
          onClose={() => close()}
        />
      ));
    }
    if (action === 'autoRefresh') await chooseInterval();
    if (action !== 'duplicate') return;
    await showSheet<void>((close) => (
      <KeyNameSheet
        kind="duplicate"
        keyName={keyName}
        onClose={() => close()}
      />
    ));
  };

  const actions = (
    <>
      <IconButton
        icon={RefreshCw}
        label={t('common:refresh')}
        color={refreshIntervalSeconds === null ? undefined : 'accentText'}
        isDisabled={!isConnected}
        onPress={onRefresh}
      />
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={showActions}
      />
    </>
  );

  const title = <KeyTitle keyName={keyName} />;
  const backButton = onBack && (
    <IconButton icon={ChevronLeft} label={t('common:back')} onPress={onBack} />
  );

  return isSplitView ? (
    <Header title={title} leading="none" actions={actions} />
  ) : (
    <SessionHeader
      title={title}
      leading={backButton ?? 'back'}
      actions={actions}
    />
  );
}
