import type {Calendar} from '@/adapters/calendar/Calendar';
import type {ExternalApps} from '@/adapters/externalApps/ExternalApps';
import type {NetworkMonitor} from '@/adapters/network/NetworkMonitor';
import type {ShareSheet} from '@/adapters/share/ShareSheet';

// What a phone would hand to another app goes to the console.

export const browserCalendar: Calendar = {
  async addEvent(event) {
    console.info('Calendar event:', event);
    return 'opened';
  },
};

export const browserExternalApps: ExternalApps = {
  openUrl: async (url) => console.info('Open URL:', url),
  openDirections: async (destination) => console.info('Directions to:', destination),
  openSettings: async () => console.info('Open the system settings'),
};

export const browserShareSheet: ShareSheet = {
  shareText: async (text) => console.info('Share:', text),
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], {type: 'application/json'}));
    link.download = fileName;
    link.click();
  },
  // A download leaves no copy in the app.
  async eraseSharedFiles() {},
};

export const browserNetwork: NetworkMonitor = {
  watchConnection(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};
