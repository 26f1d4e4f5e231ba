import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCanWrite } from '../../../hooks/useCanWrite';
import { useRefreshOnChange } from '../../../hooks/useRefreshOnChange';
import { useSession } from '../../../hooks/useSession';
import { readJson } from '../../../lib/decoders/serialization/json';
import {
  formatLabel,
  previewLabel,
} from '../../../lib/decoders/tree/formatTree';
import { formatSize } from '../../../lib/format';
import { runTask, runTaskInSlices } from '../../../lib/task';
import type { DocumentValue } from '../../../lib/values/DocumentValue';
import {
  fetchJsonAt,
  isJsonContainer,
  type JsonEntry,
} from '../../../lib/values/jsonLevel';
import { MAX_LOADED_BYTE_COUNT } from '../../../lib/values/stringLimits';
import {
  Button,
  ErrorNotice,
  Icon,
  Notice,
  RowGroup,
  ScreenScrollView,
  showErrorToast,
  SkeletonRows,
} from '../../ui';
import { NodeSummary, Remark } from '../../value/NodeSummary';
import { TreeRowLayout } from '../../value/TreeRowLayout';
import { useValueViewer } from '../../value/useValueViewer';
import type { KeyBodyProps } from '../KeyBody';
import { JsonBrowserControls } from './JsonBrowserControls';
import { useJsonBrowser } from './useJsonBrowser';
import { useJsonPathActions } from './useJsonPathActions';
import type { FullLoad } from './useLatestValue';

interface JsonBrowserProps extends KeyBodyProps<DocumentValue> {
  fullLoad: FullLoad;
}

/** The body of a JSON key that is too large to read unasked. */
export function JsonBrowser({
  keyName,
  value,
  header,
  refreshControl,
  fullLoad,
}: JsonBrowserProps) {
  const { t } = useTranslation('value');
  const session = useSession();
  const canWrite = useCanWrite();
  const viewValue = useValueViewer();
  const actions = useJsonPathActions(keyName);
  const browser = useJsonBrowser(keyName);
  const { data: level, error, guards, refresh, reload } = browser;
  useRefreshOnChange(value, refresh);

  const getName = ({ path }: JsonEntry) => {
    const segment = path.at(-1);
    return segment === undefined
      ? undefined
      : previewLabel(formatLabel(segment));
  };

  const viewing = useAsyncAction(async (entry: JsonEntry) => {
    try {
      const json =
        entry.json ??
        (await fetchJsonAt(session.main.forKey(keyName), keyName, entry.path));
      const { text } = await runTaskInSlices(readJson(json));
      viewValue({ title: getName(entry) ?? t('label'), bytes: text });
    } catch (thrown) {
      showErrorToast(thrown);
    }
  });

  function renderEntry(entry: JsonEntry) {
    const { path, type, json, length: count = 0 } = entry;
    const node = json === undefined ? undefined : runTask(readJson(json));
    const isContainer = isJsonContainer(entry);
    const pressEntry = () => {
      if (isContainer) return browser.openPath(path);
      if (!node || !canWrite || path.length === 0) return viewing.run(entry);
      const target = { path, json, guards: browser.listEntryGuards(entry) };
      return actions.editScalar(target, node);
    };
    const summary = isContainer
      ? t(type === 'object' ? 'tree.fields' : 'tree.items', { count })
      : t('browser.longString', { size: formatSize(count) });
    return (
      <TreeRowLayout
        key={String(path.at(-1))}
        name={getName(entry)}
        onPress={pressEntry}
        accessory={
          !node && <Icon icon={ChevronRight} size={16} color="secondaryText" />
        }
      >
        {node ? <NodeSummary node={node} /> : <Remark text={summary} />}
      </TreeRowLayout>
    );
  }

  function renderLevel() {
    if (error) {
      return <ErrorNotice error={error} onRetry={reload} />;
    }
    if (!level) return <SkeletonRows rowCount={6} />;
    const entries = isJsonContainer(level) ? level.children : [level];
    if (entries.length > 0)
      return <RowGroup>{entries.map(renderEntry)}</RowGroup>;
    const count = level.type === 'object' ? (level.length ?? 0) : 0;
    return <Notice message={t('browser.unlisted', { count })} />;
  }

  const isSizeKnown = Number.isFinite(value.totalByteCount);
  const size = isSizeKnown ? formatSize(value.totalByteCount) : undefined;
  const canLoad = !isSizeKnown || value.totalByteCount <= MAX_LOADED_BYTE_COUNT;
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      {header}
      <Notice
        title={size ? t('browser.title', { size }) : t('browser.unknownSize')}
        message={
          canLoad
            ? t(fullLoad.isPending ? 'browser.loading' : 'browser.message')
            : t('partial.tooLarge', {
                limit: formatSize(MAX_LOADED_BYTE_COUNT),
              })
        }
        action={
          canLoad && !fullLoad.isPending
            ? { label: t('partial.loadFull'), onPress: fullLoad.run }
            : undefined
        }
      />
      {fullLoad.error && <ErrorNotice error={fullLoad.error} />}
      <JsonBrowserControls browser={browser} />
      {renderLevel()}
      {canWrite && level?.type === 'object' && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('property.add')}
          onPress={() => actions.addProperty({ path: level.path, guards })}
        />
      )}
    </ScreenScrollView>
  );
}
