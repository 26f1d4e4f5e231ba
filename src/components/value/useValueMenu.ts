import Binary from 'lucide-react-native/icons/binary';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ByteString } from '../../lib/bytes/byteString';
import { toExportText } from '../../lib/bytes/escapedText';
import { SELECTABLE_FORMATS } from '../../lib/decoders/formats';
import { formatSize } from '../../lib/format';
import { runTaskInSlices } from '../../lib/task';
import { MAX_COPIED_BYTE_COUNT } from '../../lib/values/stringLimits';
import { exportView } from '../../lib/viewer/prepareView';
import { type MenuOption, showErrorToast, useMenu } from '../ui';
import { useCopy } from '../useCopy';
import { useShareBytes } from './useShareBytes';
import type { ValueDisplay } from './useValueDisplay';

export type ExportSource =
  /** A draft. */
  | { bytes: ByteString }
  /** A value that is loaded in part. Without `load`, the rest cannot be had. */
  | { byteCount: number; load?: () => Promise<ByteString> };

/** The viewer's menu: Copy, Share and "Decode as". */
export function useValueMenu(
  display: ValueDisplay,
  title: string,
  getSource: () => ExportSource | undefined,
) {
  const { t } = useTranslation('value');
  const showMenu = useMenu();
  const copy = useCopy();
  const shareBytes = useShareBytes();

  async function getViewSource(): Promise<ExportSource> {
    const { decoding, prepared, view } = display;
    const isCut = view === 'decoded' && decoding?.isTruncated;
    return decoding && prepared.result && !isCut
      ? { bytes: await runTaskInSlices(exportView(prepared.result, decoding)) }
      : { byteCount: Infinity };
  }

  async function selectFormat() {
    const formats = [undefined, ...SELECTABLE_FORMATS];
    const index = await showMenu<number>({
      title: t('decodeAs.title'),
      options: formats.map((format, value) => ({
        value,
        label: format?.name ?? t('decodeAs.automatic'),
      })),
      selectedValue: formats.indexOf(display.format),
    });
    if (index !== undefined) display.selectFormat(formats[index]);
  }

  async function openMenu() {
    const content = getSource() ?? (await getViewSource());
    const bytes = 'bytes' in content ? content.bytes : undefined;
    const load = 'bytes' in content ? undefined : content.load;
    const byteCount =
      'bytes' in content ? content.bytes.length : content.byteCount;
    const isLarge = byteCount > MAX_COPIED_BYTE_COUNT;
    const canShare = bytes !== undefined || load !== undefined;
    const canCopy = bytes !== undefined && !isLarge;
    const asFile =
      isLarge && t('export.asFile', { size: formatSize(byteCount) });
    const limit = formatSize(MAX_COPIED_BYTE_COUNT);

    const options: MenuOption<'copy' | 'share' | 'decode'>[] = [
      {
        value: 'copy',
        label: t('export.copy'),
        icon: Copy,
        isDisabled: !canCopy,
        description: canCopy ? undefined : t('export.tooLarge', { limit }),
      },
      {
        value: 'share',
        label: t('export.share'),
        icon: Share,
        isDisabled: !canShare,
        description: canShare ? asFile || undefined : t('export.incomplete'),
      },
    ];
    if (!display.isJsonKey) {
      options.push({
        value: 'decode',
        label: t('decodeAs.title'),
        icon: Binary,
        detail: display.format?.name,
      });
    }
    const action = await showMenu({ options });
    if (action === 'decode') await selectFormat();
    if (action === 'copy' && bytes !== undefined) copy(toExportText(bytes));
    if (action === 'share') {
      const shared = bytes ?? (await load?.());
      if (shared !== undefined) await shareBytes(title, shared);
    }
  }

  return useAsyncAction(() => openMenu().catch(showErrorToast)).run;
}
