import type { en } from '../en/settings-exposure';

export const fr: typeof en = {
  title: 'Le risque selon le refroidissement éolien',
  summary:
    'Voici notre résumé des conseils d’Environnement et Changement climatique Canada, et non son texte officiel.',
  edges:
    'Les catégories sont définies en °C\u00a0: une valeur en °F à la limite de l’une peut relever de sa voisine.',
  range: (from, to) => `${from} à ${to}`,
  orColder: (from) => `${from} ou moins`,
  atRisk: {
    title: 'Les personnes plus à risque',
    paragraphs: [
      'Les jeunes enfants, les aînés, les malades chroniques, les personnes qui travaillent ou s’entraînent dehors et celles qui sont sans abri.',
      'Un air très froid est dangereux même sans vent.',
    ],
  },
};
