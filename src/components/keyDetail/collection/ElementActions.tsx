import Copy from 'lucide-react-native/icons/copy';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCopy } from '../../useCopy';
import { useShare } from '../../useShare';
import { useCanWrite } from '../../../hooks/useCanWrite';
import type { ByteString } from '../../../lib/bytes/byteString';
import { toDisplayText, toPreviewText } from '../../../lib/bytes/escapedText';
import type { ErrorCode } from '../../../lib/errors';
import type { CollectionElement } from '../../../lib/values/Collection';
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
  Text,
  Touchable,
} from '../../ui';
import type { ElementContext } from './CollectionView';
import { useElementRemoval } from './useElementRemoval';

const MIN_TILE_WIDTH = 60;

const CONFLICT_CODES: ErrorCode[] = [
  'collections.elementChanged',
  'collections.elementMissing',
  'collections.elementMoved',
  'collections.listChanged',
];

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
  const { fontScale, isCompact, isLargeText } = useLayout();
  // Equal widths leave the longest label no padding in a narrow window.
  const flexBasis =
    isCompact && !isLargeText ? 'auto' : MIN_TILE_WIDTH * fontScale;
  return (
    <Touchable
      aria-label={label}
      feedback="opacity"
      style={[styles.tile, { flexBasis }]}
      {...props}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" weight="medium" color={color} align="center">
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
  const styles = useStyles();
  const copy = useCopy();
  const share = useShare();
  const canWrite = useCanWrite();
  const { removeElement, isPending, error } = useElementRemoval(context);
  const getContent = () => context.view.getContent(element);
  const getText = () => toDisplayText(getContent(), { isMultiline: true });
  const runRemoval = async (options: { isForced: boolean }) => {
    if (await removeElement(element, options)) onRemoved();
  };
  const forceAction = {
    label: t('removeAnyway'),
    onPress: () => runRemoval({ isForced: true }),
  };

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile
          icon={Maximize}
          label={t('actions.view')}
          onPress={() => onView(getContent())}
        />
        <ActionTile
          icon={Copy}
          label={t('common:copy')}
          onPress={() => copy(getText())}
        />
        <ActionTile
          icon={Share}
          label={t('common:share')}
          onPress={() =>
            share({ title: toPreviewText(context.keyName), text: getText() })
          }
        />
        <ActionTile
          icon={Trash}
          label={t('common:delete')}
          color="dangerText"
          isDisabled={!canWrite || isPending}
          onPress={() => runRemoval({ isForced: false })}
        />
      </View>
      {error &&
        (CONFLICT_CODES.includes(error.code) ? (
          <Notice
            tone="danger"
            message={t('removeConflict')}
            action={
              error.code === 'collections.elementChanged'
                ? forceAction
                : undefined
            }
          />
        ) : (
          <ErrorNotice error={error} />
        ))}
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
}));
