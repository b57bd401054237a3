import {FetchXmlHttpRequest} from './FetchXmlHttpRequest';

// Lets the Firebase SDK's React Native build reach the emulators from Node.

const nodeFetch = globalThis.fetch;
const requestController = new AbortController();

// Loading a screen blocks the event loop for seconds. An emulator closes idle connections
// meanwhile, and a request that reused one would fail, so each request has its own.
globalThis.fetch = (input, init) => {
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, {signal: requestController.signal, ...init, headers});
};

Object.assign(globalThis, {XMLHttpRequest: FetchXmlHttpRequest});

const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, receiver, args) {
    const timer: NodeJS.Timeout = Reflect.apply(target, receiver, args);
    timers.push(timer);
    return timer.unref();
  },
});

/**
 * Terminated clients leave long polls and timers, which would keep Jest from exiting or fire
 * during the worker's next test file.
 */
export function stopBackgroundWork() {
  requestController.abort();
  timers.forEach(clearTimeout);
}
