import { createInitialData, type AppData } from '@/core/domain/app-data';
import { DAY_MS } from '@/core/domain/local-date';
import type { Moment } from '@/core/domain/moment';
import { LIST_COLORS, type TaskList } from '@/core/domain/task-list';
import { fakeBuildConfig } from '../build-config.fake';

/** A yearly member with no tasks, who finished the welcome flow `dayCount` days ago. */
export function createMemberData(moment: Moment, dayCount = 0): AppData {
  const data = createInitialData(moment);
  return {
    ...data,
    settings: {
      ...data.settings,
      lastSeenVersion: fakeBuildConfig.version,
      welcomeDoneAt: moment.now - dayCount * DAY_MS,
    },
    membership: {
      status: 'active',
      productId: fakeBuildConfig.yearlyProductId,
      expiresAt: moment.now + 330 * DAY_MS,
      lastVerified: moment.now,
    },
  };
}

export function createSampleLists({ now }: Moment): TaskList[] {
  const lists = [
    { id: 'home', name: 'Home', colorHex: LIST_COLORS[1].hex },
    { id: 'work', name: 'Work', colorHex: LIST_COLORS[2].hex },
    { id: 'errands', name: 'Errands', colorHex: LIST_COLORS[3].hex },
  ];
  return lists.map((list, index) => ({
    ...list,
    sortOrder: index + 1,
    isInbox: false,
    createdAt: now,
  }));
}
