import {onDocumentCreated} from 'firebase-functions/firestore';

import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {deliverNotification} from './deliverNotification';
import {registerPushToken} from './registerPushToken';
import {unregisterPushToken} from './unregisterPushToken';

export function createNotificationFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    registerPushToken: factory.createCallable('registerPushToken', registerPushToken),
    unregisterPushToken: factory.createCallable('unregisterPushToken', unregisterPushToken),
    deliverNotification: onDocumentCreated(
      {document: 'notificationEvents/{eventId}', timeoutSeconds: 540},
      ({params}) => deliverNotification(factory.getDependencies(), params.eventId),
    ),
  };
}
