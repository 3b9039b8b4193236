import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  unitSchema,
  type Unit,
  type UnitsSnapshot,
  type UnitStatusRequest,
} from '@watchlamp/contract/units';
import { isUnitInFilters } from '@/models/filters';
import { useRuntime } from './context';
import { usePrefs } from './prefs';

export type UnitAction =
  { name: 'check-in'; data?: undefined } | { name: 'status'; data: UnitStatusRequest };

function selectUnits(snapshot: UnitsSnapshot): Unit[] {
  return snapshot.units;
}

export function useUnits(): UseQueryResult<Unit[]> {
  return useQuery({
    ...useRuntime().boardQueries.units,
    select: selectUnits,
    subscribed: useIsFocused(),
  });
}

/** The units that the user's filters select, or undefined while they are loading. */
export function useFilteredUnits(): Unit[] | undefined {
  const [prefs] = usePrefs();
  const { data: units } = useUnits();
  return units?.filter((unit) => isUnitInFilters(unit, prefs));
}

export function useUnitAction(): UseMutationResult<Unit, Error, UnitAction> {
  const { api, services } = useRuntime();
  return useMutation({
    mutationFn: ({ name, data }) =>
      api.sendRequest(unitSchema, { method: 'POST', url: `/me/unit/${name}`, data }),
    onSuccess: () => services.haptics.signalSuccess(),
  });
}
