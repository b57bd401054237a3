import type {Point} from '@sillage/domain/geo/point';

export interface Place extends Point {
  commune: string;
  regionCode: string;
  meetLabel: string;
}

export interface CommunityPlace extends Place {
  landmark: string;
  activityCount: number;
}

type PlaceRow = [
  commune: string,
  regionCode: string,
  landmark: string,
  meetLabel: string,
  lat: number,
  lon: number,
  activityCount: number,
];

const PLACE_ROWS: PlaceRow[] = [
  ['Annecy', '84', 'le Semnoz', 'Parking de la basilique', 45.8928, 6.1268, 9],
  ['Annecy', '84', 'le Pâquier', 'Pont des Amours', 45.9001, 6.1316, 7],
  ['Annecy', '84', 'le mont Veyrier', 'Plage d’Albigny', 45.9058, 6.1497, 6],
  ['Sevrier', '84', 'la voie verte du lac', 'Port de Sevrier', 45.8646, 6.1446, 5],
  ['Saint-Jorioz', '84', 'les roselières', 'Plage de Saint-Jorioz', 45.8409, 6.1713, 4],
  ['Veyrier-du-Lac', '84', 'le mont Baron', 'Parking de la mairie', 45.8828, 6.1766, 4],
  ['Talloires-Montmin', '84', 'le roc de Chère', 'Port de Talloires', 45.8412, 6.2134, 4],
  ['Poisy', '84', 'les gorges du Fier', 'Place de l’église', 45.9212, 6.0634, 4],
  ['Argonay', '84', 'les bords du Fier', 'Stade d’Argonay', 45.9462, 6.1439, 3],
  ['Thônes', '84', 'les Aravis', 'Gare routière', 45.8822, 6.3253, 3],
  ['Doussard', '84', 'le bout du lac', 'Salle polyvalente', 45.7764, 6.2207, 3],
  ['Rumilly', '84', 'l’Albanais', 'Plan d’eau', 45.8588, 5.9441, 2],
  ['Aix-les-Bains', '84', 'le lac du Bourget', 'Esplanade du lac', 45.6966, 5.8905, 4],
  [
    'Chamonix-Mont-Blanc',
    '84',
    'le balcon sud',
    'Place du Triangle de l’Amitié',
    45.9235,
    6.8688,
    5,
  ],
  ['Lyon 6e', '84', 'la Tête d’Or', 'Porte des Enfants du Rhône', 45.7772, 4.8455, 11],
  ['Lyon 5e', '84', 'Fourvière', 'Place Saint-Jean', 45.7609, 4.8265, 9],
  ['Lyon 7e', '84', 'les berges du Rhône', 'Entrée du parc de Gerland', 45.7242, 4.8268, 9],
  ['Lyon 4e', '84', 'la Croix-Rousse', 'Le Gros Caillou', 45.7744, 4.8352, 6],
  ['Vaulx-en-Velin', '84', 'le Grand Parc', 'Parking de l’Atol', 45.7962, 4.9401, 6],
  ['Limonest', '84', 'les monts d’Or', 'Place du Griffon', 45.8371, 4.7719, 5],
  ['Paris 12e', '11', 'le bois de Vincennes', 'Porte Dorée', 48.8352, 2.4072, 12],
  ['Paris 16e', '11', 'le bois de Boulogne', 'Porte de la Muette', 48.8631, 2.2681, 11],
  ['Paris 19e', '11', 'les Buttes-Chaumont', 'Place Armand-Carrel', 48.8825, 2.3822, 10],
  ['Paris 4e', '11', 'les quais de Seine', 'Parvis de l’Hôtel de Ville', 48.8567, 2.3514, 9],
  ['Paris 18e', '11', 'Montmartre', 'Place des Abbesses', 48.8845, 2.3385, 5],
  ['Meudon', '11', 'la forêt de Meudon', 'Terrasse de l’Observatoire', 48.8079, 2.2321, 6],
  ['Versailles', '11', 'le Grand Canal', 'Grille de la Reine', 48.8104, 2.1238, 5],
  ['Fontainebleau', '11', 'les Trois Pignons', 'Carrefour de l’Obélisque', 48.3984, 2.6921, 5],
  ['Grenoble', '84', 'la Bastille', 'Jardin de Ville', 45.1925, 5.7266, 7],
  ['Clermont-Ferrand', '84', 'le puy de Dôme', 'Place de Jaude', 45.7762, 3.0821, 4],
  ['Marseille 9e', '93', 'les calanques', 'Parking de Luminy', 43.2325, 5.4367, 8],
  ['Nice', '93', 'le mont Boron', 'Place Île-de-Beauté', 43.6993, 7.2839, 6],
  ['Aix-en-Provence', '93', 'la Sainte-Victoire', 'Parc de la Torse', 43.5253, 5.4658, 4],
  ['Toulouse', '76', 'le canal du Midi', 'Port Saint-Sauveur', 43.5963, 1.4562, 8],
  ['Montpellier', '76', 'les rives du Lez', 'Bassin Jacques-Cœur', 43.6005, 3.9009, 6],
  ['Bordeaux', '75', 'les quais de Garonne', 'Miroir d’eau', 44.8417, -0.5692, 8],
  ['Biarritz', '75', 'la côte des Basques', 'Esplanade du phare', 43.4925, -1.5524, 4],
  ['La Rochelle', '75', 'le littoral', 'Vieux-Port', 46.1583, -1.1521, 3],
  ['Nantes', '52', 'les bords de l’Erdre', 'Île de Versailles', 47.2252, -1.5536, 7],
  ['Angers', '52', 'le lac de Maine', 'Base nautique', 47.4634, -0.5893, 3],
  ['Rennes', '53', 'les Gayeulles', 'Entrée du parc', 48.1331, -1.6497, 6],
  ['Saint-Malo', '53', 'le sentier des douaniers', 'Porte Saint-Vincent', 48.6506, -2.0221, 4],
  ['Rouen', '28', 'la côte Sainte-Catherine', 'Pont Corneille', 49.4362, 1.0963, 4],
  ['Caen', '28', 'la Prairie', 'Hippodrome', 49.1772, -0.3648, 3],
  ['Lille', '32', 'la Citadelle', 'Pont de la Citadelle', 50.6383, 3.0505, 7],
  ['Amiens', '32', 'les hortillonnages', 'Parc Saint-Pierre', 49.8985, 2.3087, 2],
  ['Strasbourg', '44', 'l’Orangerie', 'Pavillon Joséphine', 48.5917, 7.7742, 6],
  ['Gérardmer', '44', 'les crêtes des Vosges', 'Esplanade du lac', 48.0718, 6.8672, 3],
  ['Dijon', '27', 'le lac Kir', 'Base nautique', 47.3252, 5.0031, 4],
  ['Besançon', '27', 'la boucle du Doubs', 'Parc Micaud', 47.2402, 6.0318, 3],
  ['Tours', '24', 'les bords de Loire', 'Pont Wilson', 47.3972, 0.6855, 4],
  ['Orléans', '24', 'l’île Charlemagne', 'Quai du Châtelet', 47.8978, 1.9083, 2],
  ['Ajaccio', '94', 'le chemin des crêtes', 'Bois des Anglais', 41.9165, 8.7262, 4],
  ['Saint-Claude', '01', 'la Soufrière', 'Les Bains Jaunes', 16.0331, -61.6768, 2],
  ['Fort-de-France', '02', 'les pitons du Carbet', 'La Savane', 14.6035, -61.0672, 2],
  ['Remire-Montjoly', '03', 'le Rorota', 'Départ du sentier', 4.8821, -52.2572, 2],
  ['Saint-Denis', '04', 'le Colorado', 'Le Barachois', -20.8741, 55.4483, 4],
  ['Mamoudzou', '06', 'la pointe Mahabou', 'Place de la République', -12.7806, 45.2311, 1],
];

export const COMMUNITY_PLACES: CommunityPlace[] = PLACE_ROWS.map(
  ([commune, regionCode, landmark, meetLabel, lat, lon, activityCount]) => ({
    commune,
    regionCode,
    landmark,
    meetLabel,
    lat,
    lon,
    activityCount,
  }),
);

export function createAnnecyPlace(meetLabel: string, lat: number, lon: number): Place {
  return {commune: 'Annecy', regionCode: '84', meetLabel, lat, lon};
}
