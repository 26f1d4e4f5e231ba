import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  markCode,
  Notice,
  SectionLabel,
  SkeletonRows,
} from '../../../components/ui';
import { type ErrorInfo, isDenial } from '../../../lib/errors';
import type { NodeResult } from '../../../store/queries/defineNodeQuery';

export interface NodeQuery<Content> {
  data?: NodeResult<Content>;
  error?: ErrorInfo;
  reload: () => Promise<void>;
}

interface DenialNoticeProps {
  command: string;
  error: ErrorInfo;
}

export function DenialNotice({ command, error }: DenialNoticeProps) {
  const { t } = useTranslation('server');
  const reason = error.code === 'connection.denied' ? 'byAcl' : 'disabled';
  return (
    <Notice
      icon={ShieldX}
      message={t(`denied.${reason}`, { command: markCode(command) })}
      detail={error.detail}
    />
  );
}

interface QuerySectionProps<Content> {
  /** Heads the loading and failed states. `children` bring their own heading. */
  title: string;
  /** The command that the content needs. */
  command: string;
  query: NodeQuery<Content>;
  /** Shows nothing while it loads, for content that most servers lack. */
  isOptional?: boolean;
  children: (content: Content) => ReactNode;
}

/** Like `QueryContent`, for one of several queries on a tab: a failure costs only its section. */
export function QuerySection<Content>({
  title,
  command,
  query: { data, error, reload },
  isOptional = false,
  children,
}: QuerySectionProps<Content>) {
  const { t } = useTranslation('server');
  if (data) {
    return (
      <>
        {children(data.content)}
        {error && (
          <ErrorNotice
            title={t('refreshFailed')}
            error={error}
            onRetry={reload}
          />
        )}
      </>
    );
  }
  if (isOptional && !error) return null;
  return (
    <>
      <SectionLabel title={title} />
      {!error && <SkeletonRows rowCount={3} />}
      {error &&
        (isDenial(error) ? (
          <DenialNotice command={command} error={error} />
        ) : (
          <ErrorNotice error={error} onRetry={reload} />
        ))}
    </>
  );
}
