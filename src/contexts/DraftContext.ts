import { createContext } from 'react';

/** Tracks which screens and sheets hold unsaved input. */
export class DraftRegistry {
  private readonly scopeByDraftId = new Map<string, string>();

  add(draftId: string, scope: string): void {
    this.scopeByDraftId.set(draftId, scope);
  }

  remove(draftId: string): void {
    this.scopeByDraftId.delete(draftId);
  }

  /** Without `scope`, clears every screen and sheet. */
  clear(scope?: string): void {
    for (const [draftId, draftScope] of this.scopeByDraftId) {
      if (scope === undefined || scope === draftScope) this.remove(draftId);
    }
  }

  /** Without `scope`, considers every screen and sheet. */
  hasDrafts(scope?: string): boolean {
    return scope === undefined
      ? this.scopeByDraftId.size > 0
      : [...this.scopeByDraftId.values()].includes(scope);
  }
}

export const DraftRegistryContext = createContext<DraftRegistry | undefined>(
  undefined,
);

/** The route key of the enclosing screen, or the id of the enclosing sheet. */
export const DraftScopeContext = createContext('root');
