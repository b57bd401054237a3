import {once} from 'node:events';
import {createServer, type Server, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';

import {setUpBackend} from '@tests/support/backend';
import {storeMember} from '@tests/support/storedFixtures';

import {GatewayPushSender} from './GatewayPushSender';

setUpBackend();

const MESSAGE = {title: 'Semnoz', body: 'Someone asked to join.', path: 'activities/a1/requests'};
const COMMON_FIELDS = {
  title: MESSAGE.title,
  message: MESSAGE.body,
  priority: 'high',
  sound: 'default',
};

let server: Server;

function respondWith(result: {counts?: number; logs?: object[]}) {
  return (response: ServerResponse) =>
    response.end(JSON.stringify({success: 'ok', counts: 1, logs: [], ...result}));
}

async function startGateway(
  respond: (response: ServerResponse) => void = respondWith({}),
  timeoutMs?: number,
) {
  const requests: object[] = [];
  server = createServer((request, response) => {
    void json(request).then((body) => {
      requests.push({method: request.method, url: request.url, body});
      respond(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gatewayUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  return {requests, sender: new GatewayPushSender({gatewayUrl, iosTopic: 'fr.sillage', timeoutMs})};
}

async function sendToDevices(sender: GatewayPushSender, pushIds: (string | null)[] = ['ios:a1']) {
  const members = await Promise.all(pushIds.map((pushId) => storeMember({pushId})));
  await sender.sendToUsers(
    members.map(({uid}) => uid),
    MESSAGE,
  );
}

function stopGateway() {
  server.close();
  server.closeAllConnections();
}

afterEach(stopGateway);

test('posts one Gorush notification per platform', async () => {
  const {sender, requests} = await startGateway(respondWith({counts: 3}));

  await sendToDevices(sender, ['ios:a1', 'android:b1:APA91b', 'ios:a2', null]);

  const {path} = MESSAGE;
  const notifications = [
    {
      ...COMMON_FIELDS,
      platform: 1,
      tokens: ['a1', 'a2'],
      topic: 'fr.sillage',
      push_type: 'alert',
      data: {body: {path}},
    },
    {...COMMON_FIELDS, platform: 2, tokens: ['b1:APA91b'], data: {path}},
  ];
  expect(requests).toEqual([{method: 'POST', url: '/api/push', body: {notifications}}]);
});

test('posts nothing when no user has a token', async () => {
  const {sender, requests} = await startGateway();

  await sendToDevices(sender, [null]);

  expect(requests).toEqual([]);
});

test('rejects with the status when the gateway answers an error', async () => {
  const {sender} = await startGateway((response) => response.writeHead(503).end());

  await expect(sendToDevices(sender)).rejects.toThrow('503');
});

test('rejects with the cause when the gateway reports a failed token', async () => {
  const {sender} = await startGateway(
    respondWith({logs: [{type: 'failed-push', platform: 'ios', error: 'BadDeviceToken'}]}),
  );

  await expect(sendToDevices(sender)).rejects.toThrow('BadDeviceToken');
});

test('rejects when the gateway drops the tokens of a disabled platform', async () => {
  const {sender} = await startGateway(respondWith({counts: 1}));

  await expect(sendToDevices(sender, ['ios:a1', 'android:b1'])).rejects.toThrow('1 of 2');
});

test('times out when the gateway does not answer', async () => {
  const {sender} = await startGateway(() => undefined, 100);

  await expect(sendToDevices(sender)).rejects.toMatchObject({name: 'TimeoutError'});
});

test('rejects when the gateway is down', async () => {
  const {sender} = await startGateway();
  stopGateway();

  await expect(sendToDevices(sender)).rejects.toMatchObject({cause: {code: 'ECONNREFUSED'}});
});
