import { useMemo } from 'react';
import { create } from 'zustand';

import { oncePerObject } from '../utils/oncePerObject';
import { sortOrders } from '../utils/orderSorts';
import { NO_FILTERS, searchTextOf } from '../utils/poolFilters';
import { useChosenPropertyId } from './propertyStore';
import { rememberedStore } from './rememberedStore';
import { useUser } from './sessionStore';
import { useWork } from './workStore';

const useChoices = rememberedStore('pool', { ...NO_FILTERS, status: 'open', sort: 'deadline' });

// A search often names a resident, so it is never written to the phone.
const useSearch = create(() => ({ search: '' }));

/** Changes any of the filters, the `status` or the `sort`. */
export const choosePoolView = (choices) => useChoices.setState(choices);

export const clearPoolFilters = () => choosePoolView(NO_FILTERS);

export const searchPool = (search) => useSearch.setState({ search });

/** A session service: one user's search is not left for the next. */
export const forgetPoolSearch = () => () => searchPool('');

/** Has the pool show the open orders that match `choices`, and nothing that was chosen before. */
export function showOnlyInPool(choices) {
  searchPool('');
  choosePoolView({ ...NO_FILTERS, status: 'open', ...choices });
}

/** Folds every order's text ahead of the first keystroke. */
export const preparePoolSearch = () => useWork.getState().orders.forEach(searchTextOf);

/** All that decides which orders the pool shows, and in what order. */
export function usePoolView() {
  const choices = useChoices();
  const { search } = useSearch();
  const propertyId = useChosenPropertyId();
  const userId = useUser().id;
  return useMemo(
    () => ({ ...choices, search, propertyId, userId }),
    [choices, propertyId, search, userId],
  );
}

const sortsOf = oncePerObject(() => ({}));

/** Each list is sorted once for each `sort`, so that filtering and searching only walk it. */
export const sortedPool = (orders, sort) => (sortsOf(orders)[sort] ??= sortOrders(orders, sort));
