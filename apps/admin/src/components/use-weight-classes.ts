import { MAX_PAGE_SIZE } from '@combat/contract';
import { divisionResource } from '@combat/contract/admin';
import { useGetList, type UseGetListHookValue } from 'react-admin';

/** The divisions other than pound-for-pound, in the app's order. */
export function useWeightClasses(): UseGetListHookValue<{ id: string; name: string }> {
  return useGetList(divisionResource.name, {
    filter: { isPoundForPound: false },
    sort: { field: 'sortOrder', order: 'ASC' },
    pagination: { page: 1, perPage: MAX_PAGE_SIZE },
  });
}
