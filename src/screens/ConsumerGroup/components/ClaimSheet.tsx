import Check from 'lucide-react-native/icons/check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/streams/FormSheet';
import {
  ExpandableRows,
  Icon,
  ListRow,
  Text,
  TextField,
} from '../../../components/ui';
import { WriteTarget } from '../../../components/write/WriteTarget';
import { type ByteString, encodeUtf8 } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { formatDuration } from '../../../lib/format';
import type { Consumer } from '../../../lib/streams/groupState';

interface ClaimSheetProps {
  title: string;
  message: string;
  /** Says which entries the claim covers. */
  scope: ReactNode;
  consumers: readonly Consumer[];
  onClose: (consumer?: ByteString) => void;
}

/** Chooses the new owner, and confirms the claim. The consumers that were seen last come first. */
export function ClaimSheet({
  scope,
  consumers,
  onClose,
  ...texts
}: ClaimSheetProps) {
  const { t } = useTranslation('streams');
  const [chosenName, setChosenName] = useState<ByteString>();
  const [typedName, setTypedName] = useState('');
  const name = chosenName ?? (encodeUtf8(typedName.trim()) || undefined);

  const renderRow = (consumer: Consumer) => (
    <ListRow
      key={consumer.name}
      role="radio"
      aria-checked={consumer.name === name}
      title={<Text variant="data">{formatName(consumer.name)}</Text>}
      subtitle={t('consumers.lastSeen', {
        age: formatDuration(consumer.idleMs / 1000),
      })}
      trailing={
        consumer.name === name && <Icon icon={Check} color="accentText" />
      }
      onPress={() => {
        setChosenName(consumer.name);
        setTypedName('');
      }}
    />
  );

  return (
    <FormSheet
      {...texts}
      icon={UserRoundCheck}
      submitLabel={t('claim.confirm')}
      canSubmit={name !== undefined}
      onSubmit={() => onClose(name)}
      onCancel={() => onClose()}
    >
      {consumers.length > 0 && (
        <ExpandableRows
          items={[...consumers].sort((a, b) => a.idleMs - b.idleMs)}
          renderRow={renderRow}
        />
      )}
      <TextField
        isData
        label={t('claim.otherConsumer')}
        value={typedName}
        onChangeText={(text) => {
          setTypedName(text);
          setChosenName(undefined);
        }}
      />
      {scope}
      <WriteTarget />
    </FormSheet>
  );
}
