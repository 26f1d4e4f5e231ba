import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  SegmentedControl,
  SheetLayout,
  TextField,
} from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useIsCluster } from '../../../hooks/useIsCluster';
import { useWorkspace } from '../../../hooks/useSession';
import { describeError } from '../../../lib/describeError';
import { parseChannelName } from '../../../lib/pubsub/parseChannelName';
import type { SubscriptionTarget } from '../../../lib/pubsub/subscription';
import { addSubscription } from '../../../store/pubSubThunks';
import { ActiveChannels } from './ActiveChannels';

type Kind = SubscriptionTarget['kind'];

const WILDCARD = /[*?]/;

export function AddSubscriptionSheet({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['pubsub', 'common']);
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const isCluster = useIsCluster();
  const [text, setText] = useState('');
  const [chosenKind, setChosenKind] = useState<Kind>();
  const [error, setError] = useState<string>();
  const hasWildcard = WILDCARD.test(text);
  // Until the user chooses, a wildcard selects Pattern.
  const kind = chosenKind ?? (hasWildcard ? 'pattern' : 'channel');
  const kinds: Kind[] = isCluster
    ? ['channel', 'pattern', 'shard']
    : ['channel', 'pattern'];

  const subscribeToTarget = (getTarget: () => SubscriptionTarget) => {
    try {
      dispatch(addSubscription(workspace, getTarget()));
      onDone();
    } catch (thrown) {
      setError(describeError(thrown).message);
    }
  };
  const submitName = () =>
    subscribeToTarget(() => ({ kind, name: parseChannelName(text, kind) }));

  return (
    <SheetLayout
      title={t('add.title')}
      buttons={
        <>
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onDone}
          />
          <Button label={t('add.subscribe')} onPress={submitName} />
        </>
      }
    >
      <SegmentedControl
        options={kinds.map((value) => ({
          value,
          label: t(`add.kind.${value}`),
        }))}
        value={kind}
        onChange={(value) => {
          setChosenKind(value);
          setError(undefined);
        }}
      />
      <TextField
        isData
        label={t('add.name')}
        placeholder={t(`add.placeholder.${kind}`)}
        hint={t(
          hasWildcard && kind !== 'pattern'
            ? 'add.looksLikePattern'
            : `add.hint.${kind}`,
        )}
        error={error}
        value={text}
        returnKeyType="done"
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmit={submitName}
      />
      {kind !== 'pattern' && (
        <ActiveChannels
          kind={kind}
          query={text}
          onSelect={(target) => subscribeToTarget(() => target)}
        />
      )}
    </SheetLayout>
  );
}
