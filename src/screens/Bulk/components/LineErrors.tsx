import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, Text } from '../../../components/ui';
import type { InvalidBatch } from '../../../lib/bulk/parseBatch';
import { isPunctuationError } from '../../../lib/cli/parseCommandLine';
import { describeError } from '../../../lib/describeError';

interface LineErrorsProps {
  batch: InvalidBatch;
  onFixPunctuation: () => unknown;
}

export function LineErrors({ batch, onFixPunctuation }: LineErrorsProps) {
  const { t } = useTranslation('bulk');
  const { lineErrors, errorCount } = batch;
  const unlistedCount = errorCount - lineErrors.length;
  const fixAction = {
    label: t('batch.fixPunctuation'),
    onPress: onFixPunctuation,
  };
  const canFix = lineErrors.some(({ error }) => isPunctuationError(error));

  return (
    <>
      <Notice
        tone="danger"
        title={t('batch.nothingRun')}
        message={t('batch.invalidLines', { count: errorCount })}
        action={canFix ? fixAction : undefined}
      />
      <RowGroup>
        {lineErrors.map(({ lineNumber, error }) => (
          <ListRow
            key={lineNumber}
            title={
              <Text variant="label" weight="semibold">
                {t('batch.line', { lineNumber })}
              </Text>
            }
            subtitle={describeError(error).message}
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('count.more', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
