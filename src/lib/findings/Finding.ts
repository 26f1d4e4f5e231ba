import type { ServerEvent } from '../server/events';
import type { NodeReading } from '../server/NodeProbe';
import type { NodeSample } from '../server/NodeSample';
import type { Interval } from '../server/rates';
import type { ServerLocation } from '../server/ServerLocation';

/** The most severe first. A `notice` is context, and needs no attention. */
export const SEVERITIES = ['critical', 'warning', 'notice'] as const;
export type Severity = (typeof SEVERITIES)[number];

export interface FindingLink {
  label: string;
  target: ServerLocation | 'Analysis';
}

/** Something that is wrong with a server now, in the user's words. */
export interface Finding {
  /** With `address`, it identifies the finding across readings. */
  kind: string;
  /** Tells apart the forms of one kind, such as nearing a limit and reaching it. */
  stage?: string;
  /** The node. Absent if the finding concerns the whole cluster. */
  address?: string;
  severity: Severity;
  title: string;
  evidence: string;
  link?: FindingLink;
  /** It reports an event, so its own start and end are none. */
  isEvent?: boolean;
}

/** What the rules know about one node. */
export interface NodeFacts extends NodeReading {
  isCluster: boolean;
  sample: NodeSample;
  /** Oldest first, and ending with `sample`. */
  history: NodeSample[];
  /** The last seconds, for rates. Absent until there is a second reading. */
  interval?: Interval;
  /** Those of this node in the last ten minutes, newest first. */
  events: ServerEvent[];
}

export type NodeRule = (facts: NodeFacts) => Finding | undefined;

export function needsAttention({ severity }: Finding): boolean {
  return severity !== 'notice';
}
