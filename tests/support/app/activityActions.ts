import type {CallablePayload} from '@sillage/domain/callables/callables';
import {buildActivityPayload} from '@tests/support/documentFactories';
import {addDays} from 'date-fns';
import {createMember, type TestMember} from './testMembers';

type ActivityOverrides = Partial<CallablePayload<'createActivity'>>;

export async function proposeActivity(organiser: TestMember, overrides: ActivityOverrides = {}) {
  const payload = buildActivityPayload({
    startAt: addDays(new Date(), 3).toISOString(),
    ...overrides,
  });
  await organiser.firebase.callFunction('createActivity', payload);
  return payload.activityId;
}

export async function joinActivity(member: TestMember, organiser: TestMember, activityId: string) {
  await member.firebase.callFunction('requestParticipation', {activityId});
  await organiser.firebase.callFunction('acceptParticipation', {activityId, userId: member.uid});
}

/** Camille organises an activity that Nora has not asked to join. */
export async function createActivityScenario(overrides: ActivityOverrides = {}) {
  const [organiser, member] = await Promise.all([
    createMember({alias: 'Camille', phone: '+33639985678'}),
    createMember({alias: 'Nora'}),
  ]);
  return {organiser, member, activityId: await proposeActivity(organiser, overrides)};
}
