import type {Thread} from '@sillage/domain/chat/message';
import {onDocumentCreated} from 'firebase-functions/firestore';

import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {deliverMessage} from './deliverMessage';

function createMessageTrigger(
  factory: FunctionFactory,
  threadType: Thread['threadType'],
  collectionId: 'activities' | 'groups',
) {
  return onDocumentCreated(
    {document: `${collectionId}/{threadId}/messages/{messageId}`, retry: true, timeoutSeconds: 540},
    ({params: {threadId, messageId}}) =>
      deliverMessage(factory.getDependencies(), {threadType, threadId}, messageId),
  );
}

export function createChatFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    deliverActivityMessage: createMessageTrigger(factory, 'activity', 'activities'),
    deliverGroupMessage: createMessageTrigger(factory, 'group', 'groups'),
  };
}
