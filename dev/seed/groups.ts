import {getAreaKeys} from '@sillage/domain/geo/areaKeys';
import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {getGroupSearchKeys} from '@sillage/domain/groups/groupSearch';
import {LIMITS} from '@sillage/domain/limits';
import type {User} from '@sillage/domain/users/user';
import {addDays, subDays, subHours} from 'date-fns';

import {listHikersMessages} from './conversations';
import type {Members} from './members';
import {
  buildMessageDocuments,
  fillText,
  getLastMessageAt,
  type MessageSeed,
  type SeedDocument,
} from './seedDocument';
import {getCyclicItem} from './SeededRandom';
import {GROUP_IDS} from './showcaseIds';

export const HIKERS_NAME = 'Randonneurs du Lac';
export const LONGEST_GROUP_NAME = fillText(
  'Amicale intercommunale des marcheuses et marcheurs',
  LIMITS.groupNameMaxLength,
);

const ANNECY = {areaLabel: 'Annecy', lat: 45.9, lon: 6.13};

interface GroupSeed {
  fields: Pick<Group, 'id' | 'name' | 'kind' | 'areaLabel' | 'lat' | 'lon' | 'description'>;
  regionCode: string;
  admin: User;
  members: User[];
  requesters?: User[];
  messages?: MessageSeed[];
}

type GroupRow = [
  name: string,
  kind: Group['kind'],
  areaLabel: string,
  regionCode: string,
  lat: number,
  lon: number,
];

const COMMUNITY_GROUP_ROWS: GroupRow[] = [
  ['Les Foulées de Sevrier', 'association', 'Sevrier', '84', 45.865, 6.14],
  ['Gones Running', 'club', 'Lyon 6e', '84', 45.77, 4.85],
  ['Marcheurs des monts d’Or', 'hiking', 'Limonest', '84', 45.835, 4.77],
  ['Les Lève-tôt de Vincennes', 'association', 'Paris 12e', '11', 48.835, 2.405],
  ['Roulettes parisiennes', 'other', 'Paris 4e', '11', 48.855, 2.355],
  ['Sentiers des calanques', 'hiking', 'Marseille 9e', '93', 43.25, 5.42],
  ['Vélo-club du Pilat', 'club', 'Saint-Étienne', '84', 45.435, 4.39],
];

function listShowcaseGroups(members: Members): GroupSeed[] {
  const {camille, nora, ines, longest, community} = members;
  return [
    {
      fields: {
        id: GROUP_IDS.hikers,
        name: HIKERS_NAME,
        kind: 'hiking',
        ...ANNECY,
        description:
          'Une rando chaque semaine autour du lac, des Bauges aux Aravis. Tous les niveaux sont les bienvenus, et on covoiture dès que possible.',
      },
      regionCode: '84',
      admin: camille,
      members: [nora, ines, ...community.slice(0, 121)],
      requesters: community.slice(130, 133),
      messages: listHikersMessages(members),
    },
    {
      fields: {
        id: GROUP_IDS.trailClub,
        name: 'Trail club du Semnoz',
        kind: 'club',
        ...ANNECY,
        description: 'Côtes le mardi, sortie longue le samedi.',
      },
      regionCode: '84',
      admin: getCyclicItem(community, 140),
      members: [camille, ...community.slice(40, 75)],
      requesters: [nora],
    },
    {
      fields: {
        id: GROUP_IDS.cyclists,
        name: 'Cyclos des Aravis',
        kind: 'association',
        areaLabel: 'Thônes',
        lat: 45.88,
        lon: 6.325,
        description: 'Des cols, des pauses café, et personne ne reste derrière.',
      },
      regionCode: '84',
      admin: getCyclicItem(community, 141),
      members: community.slice(80, 97),
    },
    {
      fields: {
        id: GROUP_IDS.longest,
        name: LONGEST_GROUP_NAME,
        kind: 'association',
        areaLabel: 'Menthon-Saint-Bernard',
        lat: 45.86,
        lon: 6.195,
        description: fillText(
          'Nous marchons en toute saison sur les deux rives du lac.',
          LIMITS.notesMaxLength,
        ),
      },
      regionCode: '84',
      admin: longest,
      members: [camille, ...community.slice(0, 12)],
    },
  ];
}

function listCommunityGroups(community: User[]): GroupSeed[] {
  return COMMUNITY_GROUP_ROWS.map(([name, kind, areaLabel, regionCode, lat, lon], index) => ({
    fields: {id: `group-${index}`, name, kind, areaLabel, lat, lon, description: null},
    regionCode,
    admin: getCyclicItem(community, 142 + index),
    members: community.slice(index * 10, index * 13 + 6),
  }));
}

function buildDocuments(seed: GroupSeed, now: Date): SeedDocument[] {
  const {fields, regionCode, admin, members, requesters = [], messages = []} = seed;
  const createdAt = subDays(now, 300);
  const group: Group = {
    ...fields,
    adminId: admin.id,
    memberCount: members.length + 1,
    areaKeys: getAreaKeys(fields, regionCode),
    searchKeys: getGroupSearchKeys(fields),
    lastMessageAt: getLastMessageAt(messages, now),
    createdAt,
  };

  function buildMemberDocument(
    user: User,
    status: GroupMember['status'],
    joinedAt: Date,
  ): SeedDocument {
    const role = user === admin ? 'admin' : 'member';
    const data: GroupMember = {
      groupId: group.id,
      userId: user.id,
      alias: user.alias,
      role,
      status,
      joinedAt,
    };
    return {path: `groups/${group.id}/members/${user.id}`, data};
  }

  return [
    {path: `groups/${group.id}`, data: group},
    ...[admin, ...members].map((user, index) =>
      buildMemberDocument(user, 'active', addDays(createdAt, index * 2)),
    ),
    ...requesters.map((user, index) =>
      buildMemberDocument(user, 'pending', subHours(now, 30 - index * 9)),
    ),
    ...buildMessageDocuments({threadType: 'group', threadId: group.id}, messages, now),
  ];
}

export function buildGroupDocuments(members: Members, now: Date): SeedDocument[] {
  return [...listShowcaseGroups(members), ...listCommunityGroups(members.community)].flatMap(
    (seed) => buildDocuments(seed, now),
  );
}
