import { trimCode } from '../codeText';

interface Searchable {
  code: string;
  description?: string;
}

export type SearchPredicate = (item: Searchable) => boolean;

/** Matches `query` anywhere in the code or description, in any letter case. */
export function createSearchPredicate(query: string): SearchPredicate {
  const searchText = trimCode(query).toLowerCase();
  if (searchText === '') {
    return () => true;
  }
  return ({ code, description = '' }) =>
    code.toLowerCase().includes(searchText) ||
    description.toLowerCase().includes(searchText);
}
