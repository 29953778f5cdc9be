import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Completion } from '@/core/domain/completion';
import type { Locale } from '@/core/domain/format';
import type { LocalDate } from '@/core/domain/local-date';
import type { Task } from '@/core/domain/task';
import type { TaskList } from '@/core/domain/task-list';
import type { AppState, AppStore } from '@/core/store/app-store';
import { runAfterFrame } from '@/ui/motion';

/** How long a row shows its new check state before it starts to leave. */
const TOGGLED_DURATION_MS = 600;
export const LEAVING_DURATION_MS = 200;

interface Snapshot {
  tasks: Task[];
  completions: Completion[];
  lists: TaskList[];
  today: LocalDate;
  locale: Locale;
}

/** The state of a row whose change is stored, but is not yet in the snapshot. */
export type RowTransition = 'toggled' | 'toggledLeaving' | 'deletedLeaving';

export interface RowsState extends Snapshot {
  /** By row key. */
  transitions: ReadonlyMap<string, RowTransition>;
  highlightedTaskId?: string;
  menuTask?: Task;
}

/**
 * What one screen's rows display. It follows the app store only while connected, so a hidden tab
 * does no work, and it lags behind a row's own action, so that a tap renders only that row and no
 * row moves between quick taps.
 */
export interface RowsStore extends StoreApi<RowsState> {
  /** Follows the app store until the returned function is called. */
  connect: () => () => void;
  /**
   * Runs `action` and, if its result is truthy, plays `transition` on the row before the snapshot is
   * updated. Does nothing for a row that is already in a transition.
   */
  runRowAction: <T>(rowKey: string, transition: RowTransition, action: () => T) => T | undefined;
  /** Runs `action`, which can replace every row, and updates the snapshot after the next frame. */
  runListAction: <T>(action: () => T) => T;
}

function selectSnapshot({ data, moment, locale }: AppState): Snapshot {
  const { tasks, completions, lists } = data;
  return { tasks, completions, lists, today: moment.today, locale };
}

export function createRowsStore(appStore: AppStore): RowsStore {
  const store = createStore<RowsState>(() => ({
    ...selectSnapshot(appStore.getState()),
    transitions: new Map(),
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunningOwnAction = false;

  function updateSnapshot(): void {
    clearTimeout(timer);
    const snapshot = selectSnapshot(appStore.getState());
    const { today, transitions, highlightedTaskId } = store.getState();
    // A highlight ends with the day, or when its row leaves.
    const isHighlightKept = snapshot.today === today && !transitions.has(highlightedTaskId ?? '');
    store.setState({
      ...snapshot,
      transitions: new Map(),
      highlightedTaskId: isHighlightKept ? highlightedTaskId : undefined,
    });
  }

  function startLeaving(): void {
    const transitions = new Map(store.getState().transitions);
    for (const [rowKey, transition] of transitions) {
      if (transition === 'toggled') transitions.set(rowKey, 'toggledLeaving');
    }
    store.setState({ transitions });
    timer = setTimeout(updateSnapshot, LEAVING_DURATION_MS);
  }

  /** Runs `action` without updating the snapshot. */
  function runOwnAction<T>(action: () => T): T {
    isRunningOwnAction = true;
    try {
      return action();
    } finally {
      isRunningOwnAction = false;
    }
  }

  return {
    ...store,
    connect() {
      updateSnapshot();
      return appStore.subscribe((state, previousState) => {
        if (isRunningOwnAction) return;
        if (!shallow(selectSnapshot(state), selectSnapshot(previousState))) updateSnapshot();
      });
    },
    runRowAction(rowKey, transition, action) {
      const { transitions } = store.getState();
      if (transitions.has(rowKey)) return undefined;

      const result = runOwnAction(action);
      if (!result) {
        // A refused action can still advance the date.
        updateSnapshot();
        return undefined;
      }

      clearTimeout(timer);
      store.setState({ transitions: new Map(transitions).set(rowKey, transition) });
      if (transition === 'toggled') timer = setTimeout(startLeaving, TOGGLED_DURATION_MS);
      else startLeaving();
      return result;
    },
    runListAction(action) {
      runAfterFrame(updateSnapshot);
      return runOwnAction(action);
    },
  };
}
