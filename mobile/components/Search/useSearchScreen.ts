import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { SearchableType } from '@watchlamp/contract/records';
import type { SearchQuery } from '@watchlamp/contract/search';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useIsOffline } from '@/api/snapshotOptions';
import {
  addRecentSearch,
  createSearchFormSchema,
  SEARCH_FIELDS,
  toFormValues,
  type SearchFormValues,
} from '@/models/search';
import { useCurrentYear } from './useCurrentYear';

export type SearchFormHandle = UseFormReturn<SearchFormValues, unknown, SearchQuery>;

interface SearchScreenState {
  form: SearchFormHandle;
  /** Null while the form is shown. */
  submittedQuery: SearchQuery | null;
  recentSearches: SearchQuery[];
  /** False until the user asks for the form, so that opening the tab raises no keyboard. */
  shouldFocusForm: boolean;
  submitForm: () => void;
  runSearch: (query: SearchQuery) => void;
  selectType: (type: SearchableType) => void;
  editSearch: () => void;
}

/** The tab stays mounted until the session ends, and so recent searches last exactly that long. */
export function useSearchScreen(onSearch: () => void): SearchScreenState {
  const isOffline = useIsOffline();
  const form = useForm({
    defaultValues: toFormValues({ type: 'person' }),
    resolver: standardSchemaResolver(createSearchFormSchema(useCurrentYear())),
    // A date is invalid until its last digit, so errors wait for the next submit.
    reValidateMode: 'onSubmit',
  });
  const [submittedQuery, setSubmittedQuery] = useState<SearchQuery | null>(null);
  const [recentSearches, setRecentSearches] = useState<SearchQuery[]>([]);
  const [shouldFocusForm, setShouldFocusForm] = useState(false);

  function showResults(query: SearchQuery): void {
    Keyboard.dismiss();
    setSubmittedQuery(query);
    setRecentSearches((searches) => addRecentSearch(searches, query));
    onSearch();
  }

  function submitForm(): void {
    if (!isOffline) void form.handleSubmit(showResults)();
  }

  function runSearch(query: SearchQuery): void {
    form.reset(toFormValues(query));
    setShouldFocusForm(false);
    setSubmittedQuery(null);
    submitForm();
  }

  function editSearch(): void {
    setShouldFocusForm(true);
    setSubmittedQuery(null);
  }

  function selectType(type: SearchableType): void {
    // A leftover term would silently narrow the next search. It remains in the recent searches.
    if (submittedQuery) form.reset(toFormValues({ type }));
    else if (form.getValues('type') === type) form.setFocus(`terms.${SEARCH_FIELDS[type][0]}`);
    else form.reset({ ...form.getValues(), type });
    editSearch();
  }

  return {
    form,
    submittedQuery,
    recentSearches,
    shouldFocusForm,
    submitForm,
    runSearch,
    selectType,
    editSearch,
  };
}
