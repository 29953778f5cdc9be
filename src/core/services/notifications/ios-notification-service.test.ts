import * as Notifications from 'expo-notifications';
import type { NotificationItem } from '@/core/domain/notifications/notification';
import { createIosNotificationService } from './ios-notification-service';

type ResponseListener = (response: unknown) => void;

/** The native state: requests by identifier, and the last response until it is cleared. */
const mockNative = {
  requests: new Map<string, unknown>(),
  listeners: new Set<ResponseListener>(),
  lastResponse: null as unknown,
  permission: { granted: false, canAskAgain: true },
};

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationCategoryAsync: jest.fn(async () => ({})),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => mockNative.permission,
  scheduleNotificationAsync: async (request: { identifier: string }) =>
    void mockNative.requests.set(request.identifier, JSON.parse(JSON.stringify(request))),
  getAllScheduledNotificationsAsync: async () => [...mockNative.requests.values()],
  cancelScheduledNotificationAsync: async (id: string) => void mockNative.requests.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockNative.requests.clear(),
  getLastNotificationResponse: () => mockNative.lastResponse,
  clearLastNotificationResponse: () => void (mockNative.lastResponse = null),
  addNotificationResponseReceivedListener: (listener: ResponseListener) => {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));

const REMINDER: NotificationItem = {
  id: 'reminder:a:2027-01-31',
  kind: 'reminder',
  title: 'Pay rent',
  body: 'Today',
  date: '2027-01-31',
  time: '08:05',
  taskId: 'a',
  occurrenceDate: '2027-01-31',
};
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

function emitResponse(actionIdentifier: string, date = 1, data: object = REMINDER): void {
  const request = { identifier: REMINDER.id, content: { data } };
  const response = { actionIdentifier, notification: { date, request } };
  mockNative.lastResponse = response;
  mockNative.listeners.forEach((listener) => listener(response));
}

function subscribeToNewService(): jest.Mock {
  const listener = jest.fn();
  createIosNotificationService().subscribe(listener);
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNative.requests.clear();
  mockNative.listeners.clear();
  mockNative.lastResponse = null;
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads permission %j as %s', async (permission, expected) => {
  mockNative.permission = permission;
  expect(await createIosNotificationService().getPermission()).toBe(expected);
});

it('shows a banner in the foreground', async () => {
  createIosNotificationService();
  const [[handler]] = (Notifications.setNotificationHandler as jest.Mock).mock.calls;
  expect(await handler.handleNotification({ request: { content: {} } })).toMatchObject({
    shouldShowBanner: true,
  });
});

describe('scheduling', () => {
  it('passes local components with months from 1 and no time zone', async () => {
    await createIosNotificationService().schedule(REMINDER);
    expect(mockNative.requests.get(REMINDER.id)).toHaveProperty('trigger', {
      type: 'calendar',
      year: 2027,
      month: 1,
      day: 31,
      hour: 8,
      minute: 5,
    });
  });

  it('passes exactAt as an instant', async () => {
    await createIosNotificationService().schedule({ ...REMINDER, exactAt: 7000 });
    expect(mockNative.requests.get(REMINDER.id)).toHaveProperty('trigger', {
      type: 'date',
      date: 7000,
    });
  });

  it('gives a reminder two buttons that open the app', async () => {
    await createIosNotificationService().schedule(REMINDER);
    const options = { opensAppToForeground: true };
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
      { identifier: 'complete', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'In an hour', options },
    ]);
    expect(mockNative.requests.get(REMINDER.id)).toHaveProperty(
      'content.categoryIdentifier',
      'reminder',
    );
  });

  it('registers the buttons again after a failure', async () => {
    jest
      .mocked(Notifications.setNotificationCategoryAsync)
      .mockRejectedValueOnce(new Error('busy'));
    const service = createIosNotificationService();
    await expect(service.schedule(REMINDER)).rejects.toThrow('busy');
    await service.schedule(REMINDER);
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  it('reads a pending notification back unchanged', async () => {
    await createIosNotificationService().schedule(REMINDER);
    expect(await createIosNotificationService().getPending()).toEqual([REMINDER]);
  });

  it('cancels one notification by ID', async () => {
    const service = createIosNotificationService();
    await service.schedule(REMINDER);
    await service.schedule({ ...REMINDER, id: 'other' });
    await service.cancel(REMINDER.id);
    expect([...mockNative.requests.keys()]).toEqual(['other']);
  });

  it('removes pending and delivered notifications in cancelAll', async () => {
    const service = createIosNotificationService();
    await service.schedule(REMINDER);
    await service.cancelAll();
    expect(await service.getPending()).toEqual([]);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('responses', () => {
  it.each([
    [DEFAULT_ACTION, 'open'],
    ['complete', 'complete'],
    ['snooze', 'snooze'],
  ])('reports %s as %s', (actionIdentifier, action) => {
    const listener = subscribeToNewService();
    emitResponse(actionIdentifier);
    expect(listener.mock.calls).toEqual([[{ action, item: REMINDER }]]);
  });

  it('reports the launch response once when it is also emitted as an event', () => {
    emitResponse('complete');
    const listener = subscribeToNewService();
    emitResponse('complete');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not replay a handled response after a JavaScript reload', () => {
    subscribeToNewService();
    emitResponse('complete');
    expect(subscribeToNewService()).not.toHaveBeenCalled();
  });

  it('reports each delivery of the same ID', () => {
    const listener = subscribeToNewService();
    emitResponse('snooze', 1);
    emitResponse('snooze', 3601);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a notification whose data is unreadable', () => {
    const listener = subscribeToNewService();
    emitResponse(DEFAULT_ACTION, 1, { kind: 'unknown' });
    expect(listener).not.toHaveBeenCalled();
  });
});
