import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markCode } from '../../../components/ui';
import { useWrite } from '../../../components/write/useWrite';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { encodeUtf8 } from '../../../lib/bytes/byteString';
import { formatName } from '../../../lib/bytes/nameText';
import { publishMessage } from '../../../lib/pubsub/channelCommands';
import { parseChannelName } from '../../../lib/pubsub/parseChannelName';

export interface PublishDraft {
  channel: string;
  message: string;
  isSharded: boolean;
}

export interface PublishResult {
  subscriberCount: number;
  isSharded: boolean;
}

/** Publishes under the write policy. `onPublished` is called only after the server has answered. */
export function usePublish(onPublished: (draft: PublishDraft) => void) {
  const { t } = useTranslation('pubsub');
  const { submitWrite } = useWrite();
  const [result, setResult] = useState<PublishResult>();

  const { run, ...status } = useAsyncAction(async (draft: PublishDraft) => {
    setResult(undefined);
    const { isSharded } = draft;
    const channel = parseChannelName(draft.channel, 'channel');
    const request = {
      title: t('publish.confirmTitle'),
      message: t('publish.confirmMessage', {
        channel: markCode(formatName(channel)),
      }),
      confirmLabel: t('publish.confirmButton'),
    };
    const payload = encodeUtf8(draft.message);
    const outcome = await submitWrite(request, (writer) =>
      publishMessage(writer, { channel, payload, isSharded }),
    );
    if (outcome.status === 'cancelled') return;
    if (outcome.status !== 'applied') throw outcome.error;
    setResult({ subscriberCount: outcome.result, isSharded });
    onPublished(draft);
  });

  return { publishDraft: run, result, ...status };
}
