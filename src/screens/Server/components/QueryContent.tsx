import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice, SkeletonRows } from '../../../components/ui';
import type { ErrorInfo } from '../../../lib/errors';
import { spacing } from '../../../theme';
import { type FailureTexts, TabError } from './TabError';

interface QueryContentProps<Data> extends FailureTexts {
  query: { data?: Data; error?: ErrorInfo; reload: () => Promise<void> };
  children: (data: Data) => ReactNode;
}

/** Renders the data of a tab's query, or its loading, denied or failed state. */
export function QueryContent<Data>({
  query: { data, error, reload },
  children,
  ...failureTexts
}: QueryContentProps<Data>) {
  const { t } = useTranslation('server');

  if (data === undefined) {
    if (error) {
      return <TabError {...failureTexts} error={error} onRetry={reload} />;
    }
    return (
      <View style={styles.inset}>
        <SkeletonRows rowCount={8} />
      </View>
    );
  }
  return (
    <>
      {error && (
        <ErrorNotice
          title={t('refreshFailed')}
          error={error}
          onRetry={reload}
          style={styles.inset}
        />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
