import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../../useCopy';
import { useShareBytes } from '../../value/useShareBytes';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toExportText } from '../../../lib/bytes/escapedText';
import { formatName } from '../../../lib/bytes/nameText';
import type { CollectionElement } from '../../../lib/values/Collection';
import {
  type ElementConflictError,
  getChangedElement,
} from '../../../lib/values/elementErrors';
import {
  type ColorName,
  createStyles,
  radius,
  spacing,
  useLayout,
} from '../../../theme';
import {
  ErrorNotice,
  Icon,
  type IconComponent,
  Notice,
  showErrorToast,
  Text,
  Touchable,
} from '../../ui';
import type { ElementContext } from './CollectionView';
import { CurrentElement } from './CurrentElement';
import { useElementRemoval } from './useElementRemoval';

const MIN_TILE_WIDTH = 60;

function getConflictName({ code }: ElementConflictError) {
  if (code === 'collections.listChanged') return 'unidentified';
  return code === 'collections.elementMissing' ? 'missing' : 'changed';
}

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void | Promise<void>;
}

function ActionTile({
  icon,
  label,
  color = 'text',
  ...props
}: ActionTileProps) {
  const styles = useStyles();
  const { isCompact, isLargeText } = useLayout();
  // Equal widths leave the longest label no padding in a narrow window.
  const flexBasis = isCompact ? 'auto' : MIN_TILE_WIDTH;
  return (
    <Touchable
      aria-label={label}
      feedback="opacity"
      style={[styles.tile, { flexBasis }, isLargeText && styles.wideTile]}
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ElementActionsProps<
  Element extends CollectionElement,
> extends ElementContext<Element> {
  element: Element;
  onView: (bytes: ByteString) => Promise<void>;
  onRemoved: () => void;
}

/** What can be done with a stored element besides editing it. */
export function ElementActions<Element extends CollectionElement>({
  element,
  onView,
  onRemoved,
  ...context
}: ElementActionsProps<Element>) {
  const { t } = useTranslation(['collections', 'common']);
  const { view, keyName } = context;
  const styles = useStyles();
  const copy = useCopy();
  const shareBytes = useShareBytes();
  const canWrite = useCanWrite();
  const { removeElement, isPending, error, conflict } =
    useElementRemoval(context);
  const getContent = () => view.getContent(element);
  const runRemoval = async (expected: Element, isForced: boolean) => {
    if (await removeElement(expected, { isForced })) onRemoved();
  };
  const changed = getChangedElement<Element>(conflict);
  const isExcerpt = element.excerpt !== undefined;
  const needsWhole = isExcerpt && view.collection.isRemovedByValue;

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon={Maximize}
          label={t('actions.view')}
          isDisabled={isExcerpt}
          onPress={() => onView(getContent())}
        />
        <ActionTile
          icon={Copy}
          label={t('common:copy')}
          isDisabled={isExcerpt}
          onPress={() => copy(toExportText(getContent()))}
        />
        <ActionTile
          icon={Share}
          label={t('common:share')}
          isDisabled={isExcerpt}
          onPress={() =>
            shareBytes(formatName(keyName), getContent()).catch(showErrorToast)
          }
        />
        <ActionTile
          icon={Trash}
          label={t('common:delete')}
          color="dangerText"
          isDisabled={!canWrite || isPending || needsWhole}
          onPress={() => runRemoval(element, false)}
        />
      </View>
      {error && !conflict && <ErrorNotice error={error} />}
      {conflict && (
        <>
          <Notice
            tone="danger"
            message={t(`removeConflict.${getConflictName(conflict)}`)}
            action={
              changed && {
                label: t('removeAnyway'),
                onPress: () => runRemoval(changed, true),
              }
            }
          />
          <CurrentElement view={view} element={conflict.current} />
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.controlSurface,
  },
  // Two in a row.
  wideTile: { flexBasis: '40%', flexDirection: 'row', gap: spacing.sm },
  label: { flexShrink: 1 },
}));
