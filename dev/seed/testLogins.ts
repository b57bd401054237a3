/** Each signs in through the real code flow. */
export const TEST_LOGINS = {
  camille: {
    uid: 'camille',
    email: 'camille@example.org',
    description: 'organiser in Annecy, Premium, admin of Randonneurs du Lac',
  },
  nora: {
    uid: 'nora',
    email: 'nora@example.org',
    description: 'free member in Annecy, with requests, chats and a carpool seat',
  },
  ines: {
    uid: 'ines',
    email: 'ines@example.org',
    description: 'free member at the limit of 3 open activities, carpool driver',
  },
  malik: {
    uid: 'malik',
    email: 'malik@example.org',
    description: 'member in Lyon, with no activity and no group',
  },
  newcomer: {uid: 'newcomer', email: 'newcomer@example.org', description: 'no profile yet'},
};
