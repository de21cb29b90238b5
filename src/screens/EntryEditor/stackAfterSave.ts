import type { NavigationState } from '@react-navigation/native';

import { v4 as generateUuid } from 'uuid';

import type { StackRoutes } from '@/navigation/types';

const REPLACED_ROUTE_NAMES = new Set(['CaseDetail', 'EntryDetail', 'EntryEditor']);

/**
 * Replaces the editor and the case and entry screens below it by one Case detail, so that Back
 * returns to the list where the user started, however many visits were documented in a row.
 */
export function buildStackAfterSave(
  state: NavigationState,
  params: StackRoutes['CaseDetail'],
): NavigationState {
  const index = state.routes.findIndex(({ name }) => REPLACED_ROUTE_NAMES.has(name));
  // A new key resets the filter and scroll position, which could hide the saved entry.
  const caseRoute = { key: generateUuid(), name: 'CaseDetail', params };
  return { ...state, index, routes: [...state.routes.slice(0, index), caseRoute] };
}
