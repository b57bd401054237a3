import {mapValues} from 'es-toolkit';

import {createAccountFunctions} from './account/createAccountFunctions';
import {createActivityFunctions} from './activities/createActivityFunctions';
import {createAddressFunctions} from './addresses/createAddressFunctions';
import {createAuthFunctions} from './auth/createAuthFunctions';
import {createCarpoolFunctions} from './carpool/createCarpoolFunctions';
import {createChatFunctions} from './chat/createChatFunctions';
import {createGroupFunctions} from './groups/createGroupFunctions';
import {createNotificationFunctions} from './notifications/createNotificationFunctions';
import {createParticipationFunctions} from './participations/createParticipationFunctions';
import {createPremiumFunctions} from './premium/createPremiumFunctions';
import {createSafetyFunctions} from './safety/createSafetyFunctions';
import {createUserFunctions} from './users/createUserFunctions';
import type {Dependencies} from './Dependencies';
import {type CloudFunctions, FunctionFactory} from './runtime/FunctionFactory';
import {SCHEDULED_JOBS} from './scheduledJobs';

export function createFunctions(getDependencies: () => Dependencies): CloudFunctions {
  const factory = new FunctionFactory(getDependencies);
  return {
    ...createAccountFunctions(factory),
    ...createActivityFunctions(factory),
    ...createAddressFunctions(factory),
    ...createAuthFunctions(factory),
    ...createCarpoolFunctions(factory),
    ...createChatFunctions(factory),
    ...createGroupFunctions(factory),
    ...createNotificationFunctions(factory),
    ...createParticipationFunctions(factory),
    ...createPremiumFunctions(factory),
    ...createSafetyFunctions(factory),
    ...createUserFunctions(factory),
    ...mapValues(SCHEDULED_JOBS, ({schedule, job}) => factory.createScheduledJob(schedule, job)),
  };
}
