import { type en, EQUATION, spoken } from '../en/settings-method';

const FRENCH_EQUATION = EQUATION.replaceAll('.', ',');

export const fr: typeof en = {
  example: (temp, wind) => `Air ${temp}, vent ${wind}`,
  equation: FRENCH_EQUATION,
  spokenEquation: spoken(FRENCH_EQUATION, { '−': 'moins', '·': 'fois', '^': 'puissance' }),
  derived: {
    title: 'Calculé sur votre appareil',
    paragraphs: [
      'Le vent emporte la chaleur de la peau. Le refroidissement éolien est la température à laquelle un air calme refroidirait votre visage aussi vite.',
      'Le fournisseur envoie la température de l’air et le vent soutenu. L’application en déduit le refroidissement éolien, qui peut donc différer d’une valeur publiée ailleurs. Les prévisions, le calculateur et le widget suivent la même méthode.',
    ],
  },
  formula: {
    title: 'La formule',
    paragraphs: [
      'T est la température de l’air en °C, et V le vent soutenu en km/h à 10 m du sol. Les rafales ne comptent pas. C’est l’indice adopté en 2001 par le Canada et les États-Unis.',
      'Le résultat est converti dans votre unité, puis arrondi une seule fois, au degré. La catégorie de risque vient de la valeur entière en °C, quelle que soit l’unité affichée.',
    ],
  },
  limits: (maxTemp, leastWind) => ({
    title: 'Ses limites',
    paragraphs: [
      `La formule vaut pour un air à ${maxTemp} ou moins et un vent d’au moins ${leastWind}. Hors de ces limites, l’application dit pourquoi il n’y a pas de refroidissement éolien et affiche la température de l’air, en le précisant.`,
    ],
  }),
  calm: (freezing) => ({
    title: 'Un air calme n’est pas sans danger',
    paragraphs: [
      `À ${freezing} ou moins, une heure trop calme pour le calcul garde une catégorie de risque. Celle-ci vient de la formule pour vent faible d’Environnement et Changement climatique Canada, dont la valeur n’est jamais affichée.`,
    ],
  }),
  age: {
    title: 'Maintenant et les jours à venir',
    paragraphs: [
      'Une valeur reste actuelle pendant une heure. Ensuite, vous voyez la prévision pour l’heure en cours, présentée comme telle. Les données anciennes sont signalées en ambre, et une prévision échue ne donne plus aucune valeur.',
      'Chaque jour montre son refroidissement horaire le plus bas et la catégorie de sa pire heure. S’il manque des heures, sa température minimale est associée à son vent maximal, avec la mention «\u00a0est.\u00a0»',
      'L’heure en cours tient compte de sa prévision et de la valeur actuelle, et retient la pire. Si une nouvelle prévision est plus courte que la précédente, les heures suivantes sont conservées, avec leur âge et leur source.',
    ],
  },
  sky: (wet, cold, wind) => ({
    title: 'Pluie, neige et dangers',
    paragraphs: [
      'Le ciel et les quantités valent pour l’heure qui commence au moment indiqué. Ils ne changent ni le refroidissement éolien ni sa catégorie. Sans icône, le ciel est inconnu, ce qui ne veut pas dire un temps sec.',
      `Le froid humide est une pluie ou une neige fondante d’au moins ${wet} par heure, à ${cold} ou moins. La poudrerie est une chute de neige par un vent soutenu d’au moins ${wind}. La pluie verglaçante n’est nommée que si le fournisseur la prévoit. Ces repères sont propres à l’application, et ne sont pas des alertes officielles.`,
    ],
  }),
  measured: (distance, height) => ({
    title: 'Mesure et prévision',
    paragraphs: [
      `Le grand nombre vient d’un modèle météo, pour votre lieu exact. La ligne «\u00a0Mesuré\u00a0» applique la même formule au dernier relevé de la station la plus proche, à ${distance} et ${height} de dénivelé au plus. Elle disparaît quand le relevé a 90\u00a0minutes.`,
      'La plupart des stations sont dans des aéroports, en terrain dégagé, souvent plus venteux qu’une rue. La carte principale signale une station qui est dans une pire catégorie, ou qui dépasse votre limite alors que le modèle ne la dépasse pas.',
    ],
  }),
  plan: {
    title: 'Horaires et créneaux',
    paragraphs: [
      'Entre deux heures de prévision, on suppose que l’air et le vent changent régulièrement. Un horaire ou un créneau est jugé sur le pire de son début, de sa fin et des heures entre les deux. S’il manque une heure, il n’est jamais dit en deçà d’une limite.',
      'Le meilleur créneau est le plus doux de ceux sans danger signalé. Les suivants en sont éloignés de quelques heures.',
    ],
  },
  layer: (cell) => ({
    title: 'Les couleurs de la carte',
    paragraphs: [
      `Elles viennent du modèle GFS de la NOAA, qui donne la température et le vent tous les ${cell} et toutes les trois heures. La formule et les catégories sont les mêmes, air calme compris. Plus c’est foncé, plus il fait froid, et une zone sans risque n’a pas de couleur.`,
      'Une grille aussi large ignore les vallées et les sommets. Toucher un point donne sa propre prévision, d’une autre source, et les deux peuvent différer.',
    ],
  }),
  leftOut: {
    title: 'Ce que l’indice ignore',
    paragraphs: [
      'Un grand soleil adoucit la sensation. Une peau mouillée, les rafales et votre propre vitesse l’aggravent. Le vent refroidit les objets plus vite, mais jamais sous la température de l’air.',
    ],
  },
};
