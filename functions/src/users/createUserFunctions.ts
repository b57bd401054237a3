import {onDocumentUpdated} from 'firebase-functions/firestore';

import type {CloudFunctions, FunctionFactory} from '../runtime/FunctionFactory';
import {hasDenormalisedChange, propagateProfile} from './propagateProfile';

export function createUserFunctions(factory: FunctionFactory): CloudFunctions {
  return {
    propagateProfile: onDocumentUpdated(
      {document: 'users/{userId}', retry: true, timeoutSeconds: 540},
      async ({data, params}) => {
        if (data && hasDenormalisedChange(data.before.data(), data.after.data())) {
          await propagateProfile(factory.getDependencies(), params.userId);
        }
      },
    ),
  };
}
