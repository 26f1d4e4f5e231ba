import { useTranslation } from 'react-i18next';
import {
  Card,
  ErrorNotice,
  ExpandableRows,
  ListRow,
  RowGroup,
  SectionLabel,
  Spinner,
  Text,
} from '../../components/ui';
import { DecodedField } from '../../components/value/DecodedField';
import { useValueViewer } from '../../components/value/useValueViewer';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { createQueueSource } from '../../lib/bullmq/createQueueSource';
import {
  fetchJobField,
  type JobContent,
  parseStackTraces,
} from '../../lib/bullmq/jobDetails';
import { getQueueKey, type QueueId } from '../../lib/bullmq/layout';
import type { ByteString } from '../../lib/bytes/byteString';
import { toDisplayText } from '../../lib/bytes/escapedText';
import { formatSize } from '../../lib/format';
import { MAX_LOADED_BYTE_COUNT } from '../../lib/values/stringLimits';

interface JobSectionProps {
  queue: QueueId;
  jobId: ByteString;
  content: JobContent;
}

/** Opens a field full-screen that was too large to read with the job. */
function LargeContent({ queue, jobId, content }: JobSectionProps) {
  const { t } = useTranslation('queues');
  const session = useSession();
  const viewValue = useValueViewer();
  const { field, byteCount } = content;
  const { run, isPending, error } = useAsyncAction(async () => {
    const source = createQueueSource(session, queue);
    const bytes = await fetchJobField(source, getQueueKey(queue, jobId), field);
    viewValue({ title: t(`job.fields.${field}`), bytes });
  });
  const canLoad = byteCount <= MAX_LOADED_BYTE_COUNT;
  return (
    <>
      <RowGroup>
        <ListRow
          title={t(canLoad ? 'job.load' : 'job.tooLarge')}
          value={formatSize(byteCount)}
          trailing={isPending && <Spinner />}
          hasChevron={canLoad}
          onPress={canLoad ? run : undefined}
        />
      </RowGroup>
      {error && <ErrorNotice error={error} />}
    </>
  );
}

/** One field of a job: its reason, its stack traces, or JSON as a tree. */
export function JobSection(props: JobSectionProps) {
  const { t } = useTranslation('queues');
  const viewValue = useValueViewer();
  const { field, bytes } = props.content;
  const title = t(`job.fields.${field}`);
  const traces =
    field === 'stacktrace' && bytes ? parseStackTraces(bytes) : undefined;
  if (traces?.length === 0) return null;

  const renderContent = () => {
    if (bytes === undefined) return <LargeContent {...props} />;
    if (traces) {
      return (
        <ExpandableRows
          items={[...traces.entries()]}
          initialCount={1}
          renderRow={([index, trace]) => (
            <ListRow
              key={index}
              title={
                <Text selectable variant="dataSmall">
                  {trace}
                </Text>
              }
            />
          )}
        />
      );
    }
    const isReason = field === 'failedReason';
    const text = (
      <Card>
        <Text
          selectable
          variant="data"
          color={isReason ? 'dangerText' : 'text'}
        >
          {toDisplayText(bytes)}
        </Text>
      </Card>
    );
    if (isReason) return text;
    return (
      <DecodedField
        key={bytes}
        bytes={bytes}
        onView={(value) => viewValue({ title, bytes: value })}
      >
        {text}
      </DecodedField>
    );
  };

  return (
    <>
      <SectionLabel title={title} />
      {renderContent()}
    </>
  );
}
