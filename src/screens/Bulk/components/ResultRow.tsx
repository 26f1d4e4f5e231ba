import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NodeLabel } from '../../../components/NodeLabel';
import { SyntaxText } from '../../../components/SyntaxText';
import {
  Button,
  CARD_PADDING,
  SheetLayout,
  Text,
  Touchable,
  useSheet,
} from '../../../components/ui';
import { useCopy } from '../../../components/useCopy';
import type { LineResult } from '../../../lib/bulk/BatchResults';
import { formatLiveCommand } from '../../../lib/cli/cliEntry';
import type { CommandCatalog } from '../../../lib/cli/commandCatalog';
import type { CommandStatus } from '../../../lib/cli/commandStatus';
import { truncateText } from '../../../lib/cli/formatReply';
import { highlightCommand, highlightReply } from '../../../lib/cli/highlight';
import { type ColorName, spacing } from '../../../theme';

const MAX_ROW_LINE_COUNT = 4;
const MAX_ROW_TEXT_LENGTH = 300;

const COLOR_BY_STATUS: Partial<Record<CommandStatus, ColorName>> = {
  failed: 'dangerText',
  unknown: 'accentText',
};

interface ResultProps {
  result: LineResult;
  catalog: CommandCatalog;
}

/** The command above its reply. A row shows only the start of each. */
function ResultText({
  result: { line, status, reply, node },
  catalog,
  isRow = false,
}: ResultProps & { isRow?: boolean }) {
  const { t } = useTranslation('bulk');
  const shortenText = (text: string) =>
    isRow ? truncateText(text, MAX_ROW_TEXT_LENGTH).text : text;
  const textProps = isRow
    ? { numberOfLines: MAX_ROW_LINE_COUNT }
    : { selectable: true };

  return (
    <View style={[styles.texts, isRow && styles.fill]}>
      <SyntaxText
        {...textProps}
        spans={highlightCommand(shortenText(formatLiveCommand(line)), catalog)}
      />
      {node !== undefined && <NodeLabel address={node} />}
      {reply || status === 'succeeded' || status === 'queued' ? (
        <SyntaxText
          {...textProps}
          spans={highlightReply(shortenText(reply?.text ?? ''), false)}
        />
      ) : (
        <Text
          variant="caption"
          color={COLOR_BY_STATUS[status] ?? 'secondaryText'}
        >
          {t(`batch.noReply.${status}`)}
        </Text>
      )}
    </View>
  );
}

function ResultSheet({
  onClose,
  ...props
}: ResultProps & { onClose: () => void }) {
  const { t } = useTranslation(['bulk', 'common']);
  const copy = useCopy();
  const { line, reply } = props.result;
  return (
    <SheetLayout
      title={t('batch.line', { lineNumber: line.lineNumber })}
      message={reply?.isTruncated ? t('batch.shortened') : undefined}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={onClose}
          />
          {reply && (
            <Button
              label={t('batch.copyReply')}
              onPress={() => copy(reply.text)}
            />
          )}
        </>
      }
    >
      <ResultText {...props} />
    </SheetLayout>
  );
}

export const ResultRow = memo(function ResultRow(props: ResultProps) {
  const showSheet = useSheet();
  const { line, status } = props.result;
  const showResult = () =>
    showSheet<void>((close) => (
      <ResultSheet {...props} onClose={() => close()} />
    ));

  return (
    <Touchable style={styles.row} onPress={showResult}>
      <Text
        variant="dataSmall"
        color={status === 'failed' ? 'dangerText' : 'secondaryText'}
        style={styles.lineNumber}
      >
        {line.lineNumber}
      </Text>
      <ResultText {...props} isRow />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  lineNumber: { minWidth: 22, paddingTop: 2 },
  texts: { gap: 2 },
  fill: { flex: 1 },
});
