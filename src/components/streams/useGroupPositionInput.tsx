import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZERO_ID } from '../../lib/streams/entryId';
import type { GroupPosition } from '../../lib/streams/groupWrites';
import { SegmentedControl, Text } from '../ui';
import { PositionField, tryParsePosition } from './PositionField';

const CHOICES = ['start', 'end', 'custom'] as const;

/** The controls that choose where a group reads on. `position` is undefined while they are incomplete. */
export function useGroupPositionInput() {
  const { t } = useTranslation('streams');
  const [choice, setChoice] = useState<(typeof CHOICES)[number]>('end');
  const [text, setText] = useState('');
  const positions: Record<typeof choice, GroupPosition | undefined> = {
    start: ZERO_ID,
    end: 'end',
    custom: tryParsePosition(text)?.id,
  };

  const positionInput = (
    <>
      <SegmentedControl
        options={CHOICES.map((value) => ({
          value,
          label: t(`position.${value}`),
        }))}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'custom' ? (
        <PositionField
          label={t('position.after')}
          value={text}
          onChangeText={setText}
        />
      ) : (
        <Text variant="caption" color="secondaryText">
          {t(`position.${choice}Hint`)}
        </Text>
      )}
    </>
  );
  return { position: positions[choice], positionInput };
}
