import { type CommandCatalog, findRoutingKey } from '../cli/commandCatalog';
import { getCommandName } from '../cli/commandNames';
import {
  findRiskyCommandName,
  isWriteCommand,
  type RiskyCommandName,
} from '../cli/commandRules';
import type { Task } from '../task';
import type { BatchLine } from './parseBatch';

/** What the confirmation of a batch has to say. */
export interface BatchSummary {
  /** The number of writes by command name. */
  writeCounts: Map<string, number>;
  riskyNames: Set<RiskyCommandName>;
  /** The databases that its SELECT and RESET commands switch to. */
  selectedDatabases: Set<string>;
  /** In a cluster, such a write reaches one node only. */
  hasKeylessWrite: boolean;
}

export function* summarizeBatch(
  lines: readonly BatchLine[],
  catalog: CommandCatalog,
): Task<BatchSummary> {
  const summary: BatchSummary = {
    writeCounts: new Map(),
    riskyNames: new Set(),
    selectedDatabases: new Set(),
    hasKeylessWrite: false,
  };
  for (const { args } of lines) {
    const name = getCommandName(args);
    const riskyName = findRiskyCommandName(args);
    if (riskyName) summary.riskyNames.add(riskyName);
    if (name === 'SELECT' && args[1]) summary.selectedDatabases.add(args[1]);
    if (name === 'RESET') summary.selectedDatabases.add('0');
    // EXEC changes nothing beyond the queued writes, which are counted.
    if (isWriteCommand(args, catalog, [])) {
      summary.writeCounts.set(name, (summary.writeCounts.get(name) ?? 0) + 1);
      summary.hasKeylessWrite ||= findRoutingKey(args, catalog) === undefined;
    }
    yield;
  }
  return summary;
}
