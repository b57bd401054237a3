import type {en} from './en';
import {activity} from './fr/activity';
import {activityForm} from './fr/activityForm';
import {addresses} from './fr/addresses';
import {auth} from './fr/auth';
import {carpool} from './fr/carpool';
import {chat} from './fr/chat';
import {common} from './fr/common';
import {discover} from './fr/discover';
import {errors} from './fr/errors';
import {groups} from './fr/groups';
import {legal} from './fr/legal';
import {myActivities} from './fr/myActivities';
import {notifications} from './fr/notifications';
import {premium} from './fr/premium';
import {profile} from './fr/profile';
import {requests} from './fr/requests';
import {safety} from './fr/safety';
import {settings} from './fr/settings';
import {shell} from './fr/shell';
import {validation} from './fr/validation';

export const fr: typeof en = {
  activity,
  activityForm,
  addresses,
  auth,
  carpool,
  chat,
  common,
  discover,
  errors,
  groups,
  legal,
  myActivities,
  notifications,
  premium,
  profile,
  requests,
  safety,
  settings,
  shell,
  validation,
};
