/** What the fakes hold in place of the phone. */
export const system = {};

export const resetSystem = () =>
  Object.assign(system, {
    files: new Map(),
    scheduled: new Map(),
    countdowns: new Map(),
    permission: 'undetermined',
    answer: 'granted',
    allowsLive: true,
    allowsExact: true,
    lastResponse: null,
    onResponse: undefined,
  });

let serial = 0;

export const napCountdown = {
  isAllowed: () => system.allowsLive,
  shown: () => [...system.countdowns.keys()],
  start: async (request) => {
    system.countdowns.set(`activity-${++serial}`, request);
    return `activity-${serial}`;
  },
  end: async (id) => void system.countdowns.delete(id),
  canScheduleExactAlarms: () => system.allowsExact,
  openExactAlarmSettings: jest.fn(async () => undefined),
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => ({
    granted: system.permission === 'granted',
    canAskAgain: system.permission !== 'denied',
  }),
  requestPermissionsAsync: jest.fn(async () => void (system.permission = system.answer)),
  scheduleNotificationAsync: async (request) => {
    if (system.permission !== 'granted') throw new Error('Notifications are not allowed');
    system.scheduled.set(request.identifier, request);
  },
  cancelScheduledNotificationAsync: async (id) => void system.scheduled.delete(id),
  dismissNotificationAsync: async () => undefined,
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    system.onResponse = listener;
    return { remove: () => void (system.onResponse = undefined) };
  },
};

export const print = {
  printToFileAsync: jest.fn(async (options) => {
    system.files.set(`file:///cache/Print/${++serial}.pdf`, options);
    return { uri: `file:///cache/Print/${serial}.pdf` };
  }),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  inside = () => [...system.files.keys()].filter((uri) => uri.startsWith(this.uri));

  get exists() {
    return this.inside().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error('No such file');
    for (const uri of this.inside()) system.files.delete(uri);
  }

  async move(to, options) {
    if (to.exists && !options?.overwrite) throw new Error('The destination exists');
    system.files.set(to.uri, system.files.get(this.uri));
    this.delete();
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: { cache: { uri: 'file:///cache' } },
};
