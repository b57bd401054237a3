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

// A terminated client leaves a 45-second timer, which would keep Jest from exiting.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, receiver, args) {
    const timer: NodeJS.Timeout = Reflect.apply(target, receiver, args);
    return timer.unref();
  },
});

/** Ends the long polls that terminated clients sometimes leave open. */
export function abortRequests() {
  requestController.abort();
}
