import { catalogue } from './catalogue';

export const exposureText = catalogue({
  en: {
    title: 'Risk by wind chill',
    summary:
      'This is our summary of Environment and Climate Change Canada’s guidance, not its official text.',
    edges: 'The categories are set in °C, so a °F value on the edge of one can belong to its neighbour.',
    range: (from: string, to: string) => `${from} to ${to}`,
    orColder: (from: string) => `${from} or colder`,
    atRisk: {
      title: 'Who is at greater risk',
      paragraphs: [
        'Small children, older people, people with a chronic illness, those who work or exercise outside, and those without shelter.',
        'Very cold air is dangerous even when there is no wind.',
      ],
    },
  },
  fr: {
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
  },
});
