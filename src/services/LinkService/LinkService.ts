import {LINK_PREFIX} from '@sillage/domain/links/paths';
import {Linking} from 'react-native';
import type {PushReceiver} from '@/adapters/push/PushReceiver';
import type {Unsubscribe} from '@/types/Observer';

/** Merges deep links and push taps, and holds the latest until the member is signed in. */
export class LinkService {
  private pendingUrl: string | null = null;
  private listener: ((url: string) => void) | null = null;

  constructor(private readonly push: PushReceiver) {}

  collectLinks(): Unsubscribe {
    void Linking.getInitialURL().then((url) => url && this.deliverUrl(url));
    const subscription = Linking.addEventListener('url', ({url}) => this.deliverUrl(url));
    const unsubscribeFromTaps = this.push.watchTaps((path) => this.deliverUrl(LINK_PREFIX + path));
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }

  takePendingUrl(): string | null {
    const url = this.pendingUrl;
    this.pendingUrl = null;
    return url;
  }

  watchUrls(listener: (url: string) => void): Unsubscribe {
    this.listener = listener;
    // A link can arrive between the navigator's first render and its subscription.
    const pendingUrl = this.takePendingUrl();
    if (pendingUrl) {
      listener(pendingUrl);
    }
    return () => {
      this.listener = null;
    };
  }

  private deliverUrl(url: string): void {
    if (this.listener) {
      this.listener(url);
    } else {
      this.pendingUrl = url;
    }
  }
}
