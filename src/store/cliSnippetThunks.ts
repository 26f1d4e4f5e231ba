import { addSnippet, type Snippet, SNIPPETS_FORMAT } from '../lib/cli/snippets';
import { AppError } from '../lib/errors';
import type { AppThunk } from './AppThunk';

export function loadSnippets(): AppThunk<Snippet[]> {
  return (_dispatch, _getState, { documents }) =>
    documents.load(SNIPPETS_FORMAT) ?? [];
}

/** Removes `oldSnippet` and adds `newSnippet`, if given. Throws an AppError if the name or the storage refuses it. */
export function replaceSnippet(
  oldSnippet: Snippet | undefined,
  newSnippet: Snippet | undefined,
): AppThunk {
  return (dispatch, _getState, { documents }) => {
    const others = dispatch(loadSnippets()).filter(
      ({ name }) => name !== oldSnippet?.name,
    );
    const snippets = newSnippet ? addSnippet(others, newSnippet) : others;
    if (documents.save(SNIPPETS_FORMAT, snippets)) return;
    throw new AppError('cli.snippetNotSaved', 'The storage refused snippets');
  };
}
