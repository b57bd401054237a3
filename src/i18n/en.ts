import {activity} from './en/activity';
import {activityForm} from './en/activityForm';
import {addresses} from './en/addresses';
import {auth} from './en/auth';
import {carpool} from './en/carpool';
import {chat} from './en/chat';
import {common} from './en/common';
import {discover} from './en/discover';
import {errors} from './en/errors';
import {groups} from './en/groups';
import {legal} from './en/legal';
import {myActivities} from './en/myActivities';
import {notifications} from './en/notifications';
import {premium} from './en/premium';
import {profile} from './en/profile';
import {requests} from './en/requests';
import {safety} from './en/safety';
import {settings} from './en/settings';
import {shell} from './en/shell';
import {validation} from './en/validation';

export const en = {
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
