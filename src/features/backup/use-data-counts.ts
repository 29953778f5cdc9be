import { useShallow } from 'zustand/react/shallow';
import { countData, type DataCounts } from '@/core/domain/exported-data';
import { useAppState } from '@/core/store/store-context';

export function useDataCounts(): DataCounts {
  return useAppState(useShallow((state) => countData(state.data)));
}
