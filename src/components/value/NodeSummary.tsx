import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import {
  previewLabel,
  previewScalar,
} from '../../lib/decoders/tree/formatTree';
import type { ValueNode } from '../../lib/decoders/tree/ValueNode';
import { formatDateTime, formatRelativeTime } from '../../lib/format';
import { findUnixTimeMs } from '../../lib/viewer/unixTime';
import { Text } from '../ui';
import { COLOR_BY_SYNTAX_ROLE } from './CodeLine';

const HOUR_MS = 3_600_000;

/** The parts of a tree row after its name. Each wraps as a whole, never inside a token. */
export function NodeSummary({ node }: { node: ValueNode }) {
  const { t } = useTranslation('value');
  const { kind, text, children, annotation } = node;
  const timeMs =
    kind === 'number' || kind === 'string'
      ? findUnixTimeMs(text, Date.now())
      : undefined;

  if (children) {
    const count = children.length;
    return (
      <>
        {!!annotation && <SummaryText text={previewLabel(annotation)} />}
        <Remark
          text={t(kind === 'map' ? 'tree.fields' : 'tree.items', { count })}
        />
      </>
    );
  }
  if (kind === 'reference') {
    const path = previewLabel(text) || t('tree.root');
    return <SummaryText text={t('tree.reference', { path })} />;
  }
  const role = kind === 'number' || kind === 'literal' ? kind : 'string';
  return (
    <>
      <Text
        variant="data"
        color={COLOR_BY_SYNTAX_ROLE[role]}
        numberOfLines={1}
        style={styles.part}
      >
        {previewScalar(node)}
      </Text>
      {!!annotation && <Remark text={previewLabel(annotation)} />}
      {timeMs !== undefined && <TimeRemark timeMs={timeMs} />}
    </>
  );
}

export function SummaryText({ text }: { text: string }) {
  return (
    <Text
      variant="data"
      color="secondaryText"
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.part}
    >
      {text}
    </Text>
  );
}

export function Remark({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      numberOfLines={1}
      style={styles.part}
    >
      {text}
    </Text>
  );
}

function TimeRemark({ timeMs }: { timeMs: number }) {
  const nowMs = useNow();
  const isRecent = timeMs <= nowMs && nowMs - timeMs < HOUR_MS;
  return (
    <Remark
      text={
        isRecent ? formatRelativeTime(timeMs, nowMs) : formatDateTime(timeMs)
      }
    />
  );
}

const styles = StyleSheet.create({ part: { maxWidth: '100%' } });
