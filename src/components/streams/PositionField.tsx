import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findParseError } from '../../lib/describeError';
import { formatDateTime } from '../../lib/format';
import { parsePosition, type StreamPosition } from '../../lib/streams/entryId';
import { getEntryTime } from '../../lib/values/stream';
import { TextField, type TextFieldProps } from '../ui';

interface PositionFieldProps extends Pick<
  TextFieldProps,
  'label' | 'autoFocus' | 'onSubmit' | 'editable'
> {
  value: string;
  onChangeText: (text: string) => void;
}

/** Undefined while `text` is incomplete or invalid. */
export function tryParsePosition(text: string): StreamPosition | undefined {
  const error = findParseError(() => parsePosition(text));
  return error === undefined ? parsePosition(text) : undefined;
}

/** Takes an entry ID or a time, and shows the time that it stands for. */
export function PositionField(props: PositionFieldProps) {
  const { t } = useTranslation('streams');
  // Most prefixes of a valid time are invalid, so the error waits until typing ends.
  const [isLeft, setIsLeft] = useState(false);
  const position = tryParsePosition(props.value);
  const timeMs = position && (position.timeMs ?? getEntryTime(position.id));
  const isInvalid = isLeft && props.value !== '' && position === undefined;
  return (
    <TextField
      {...props}
      isData
      hint={timeMs === undefined ? t('position.hint') : formatDateTime(timeMs)}
      error={isInvalid ? t('errors.invalidPosition') : undefined}
      onFocus={() => setIsLeft(false)}
      onBlur={() => setIsLeft(true)}
    />
  );
}
