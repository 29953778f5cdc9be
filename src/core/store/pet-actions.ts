import type { Via } from '@/core/domain/completion';
import type { Moment } from '@/core/domain/moment';
import type { AppStore } from './app-store';
import { editData, updateData } from './update-data';

/** `moment` is the time of the tap and defaults to the current time. */
export function recordPetting(store: AppStore, via: Via = 'app', moment?: Moment): void {
  const id = store.services.createId();
  updateData(
    store,
    (data, { now }) => ({
      ...data,
      petInteractions: [...data.petInteractions, { id, at: now, via }],
    }),
    moment,
  );
  store.setState({ petEvent: { id, kind: 'petting' } });
}

export function renamePet(store: AppStore, name: string): boolean {
  return editData(store, (data) => ({ ...data, pet: { ...data.pet, name } }));
}
