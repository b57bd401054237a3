import type {User} from '@sillage/domain/users/user';
import {range} from 'es-toolkit';

import type {Members} from './members';
import type {MessageSeed} from './seedDocument';
import {getCyclicItem} from './SeededRandom';

const TEAM_MESSAGE_COUNT = 60;
const TEAM_MESSAGE_INTERVAL_MINUTES = 170;

const TEAM_MESSAGES = [
  'Sortie longue bouclée ce matin, les jambes tiennent.',
  'Bravo ! Tu étais à quelle allure ?',
  'Autour de 5:40 au kilomètre, sans forcer.',
  'Qui est partant pour du seuil jeudi soir ?',
  'Moi, si on part après 18 h 30.',
  'Je passe mon tour, petite gêne au mollet.',
  'Repose-toi bien, on a encore le temps.',
  'Vous prenez combien de gels sur la course ?',
  'Un toutes les 45 minutes, et de l’eau à chaque ravito.',
  'Je peux retirer les dossards de toute l’équipe la veille.',
  'Super, merci beaucoup 🙏',
];

export function listSunriseMessages({camille, nora, ines}: Members): MessageSeed[] {
  return [
    [camille, 1500, 'Salut tout le monde ! La météo annonce un ciel dégagé.'],
    [camille, 52, 'Bienvenue Nora ! Il fera froid au départ, prends des gants.'],
    [nora, 45, 'Merci ! Une frontale suffit pour la partie en forêt ?'],
    [ines, 38, 'Oui, il fait jour quand on arrive sur la crête.'],
    [camille, 20, 'J’ai deux places depuis la gare si ça peut aider.'],
    [nora, 12, 'Parfait, j’en demande une tout de suite.'],
  ];
}

/** Longer than one page of messages. */
export function listTeamMessages(team: User[]): MessageSeed[] {
  return range(TEAM_MESSAGE_COUNT).map((index) => [
    getCyclicItem(team, index),
    (TEAM_MESSAGE_COUNT - index) * TEAM_MESSAGE_INTERVAL_MINUTES,
    getCyclicItem(TEAM_MESSAGES, index),
  ]);
}

export function listHikersMessages({camille, nora, community}: Members): MessageSeed[] {
  return [
    [camille, 2900, 'Le programme du mois est en ligne, pensez à vous inscrire.'],
    [getCyclicItem(community, 1), 2800, 'Merci Camille ! On peut louer des raquettes sur place ?'],
    [camille, 2750, 'Oui, au foyer nordique. Le club en prête aussi quatre paires.'],
    [nora, 1400, 'Première sortie avec vous pour moi, j’ai hâte.'],
    [getCyclicItem(community, 4), 180, 'J’apporte un thermos de thé et un gâteau aux noix.'],
    [getCyclicItem(community, 7), 65, 'Il me reste trois places en voiture depuis Seynod.'],
  ];
}
