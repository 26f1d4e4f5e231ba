import type { ServerNode } from '../../lib/connection/CommandExecutor';
import type { Endpoint } from '../../lib/connection/Connector';
import { getFirstPrimary } from '../../lib/connection/getFirstPrimary';
import type { Workspace } from '../Workspace';
import { defineQuery } from './defineQuery';

export interface NodeResult<Content> {
  /** The node that `content` was read from. */
  endpoint: Endpoint;
  content: Content;
}

/** Defines a query of one node, which defaults to the first primary. */
export function defineNodeQuery<Content>(
  name: string,
  fetchContent: (node: ServerNode, workspace: Workspace) => Promise<Content>,
) {
  return defineQuery<{ node?: Endpoint }, NodeResult<Content>>(name, {
    async fetch(workspace, { node }, signal) {
      const reader = workspace.session.createReader(signal);
      const endpoint = node ?? getFirstPrimary(reader).endpoint;
      const content = await fetchContent(reader.forNode(endpoint), workspace);
      return { endpoint, content };
    },
    dependsOn: 'server',
  });
}
