import { hasProblem } from '@/core/domain/storage-problem';
import { useAppState } from '@/core/store/store-context';

/** True while the tasks collection did not load whole and the user has not answered the notice. */
export function useHasTaskStorageProblem(): boolean {
  return useAppState((state) => hasProblem(state.data.storageProblems, 'tasks'));
}
