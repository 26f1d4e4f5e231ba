import { useTranslation } from 'react-i18next';
import { markBold, Notice } from '../../../components/ui';
import type { InvalidBatch } from '../../../lib/bulk/parseBatch';
import { describeError } from '../../../lib/describeError';
import type { ErrorCode } from '../../../lib/errors';

const PUNCTUATION_ERROR_CODES: ErrorCode[] = [
  'cli.curlyQuote',
  'cli.typographicDash',
  'cli.invisibleCharacter',
];

interface LineErrorsProps {
  batch: InvalidBatch;
  /** Called with the lines whose only fault may be smart punctuation. */
  onFixPunctuation: (lineNumbers: number[]) => void;
}

export function LineErrors({ batch, onFixPunctuation }: LineErrorsProps) {
  const { t } = useTranslation('bulk');
  const { lineErrors, errorCount } = batch;
  const paragraphs: string[] = lineErrors.map(({ lineNumber, error }) =>
    t('batch.lineError', {
      line: markBold(t('batch.line', { lineNumber })),
      message: describeError(error).message,
    }),
  );
  const unlistedCount = errorCount - lineErrors.length;
  if (unlistedCount > 0) {
    paragraphs.push(t('batch.moreErrors', { count: unlistedCount }));
  }
  const fixableLineNumbers = lineErrors
    .filter(({ error }) => PUNCTUATION_ERROR_CODES.includes(error.code))
    .map(({ lineNumber }) => lineNumber);
  const fixAction = {
    label: t('batch.fixPunctuation'),
    onPress: () => onFixPunctuation(fixableLineNumbers),
  };

  return (
    <Notice
      tone="danger"
      title={t('batch.nothingRun')}
      message={paragraphs.join('\n')}
      action={fixableLineNumbers.length > 0 ? fixAction : undefined}
    />
  );
}
