import { catalogue } from './catalogue';

export const formText = catalogue({
  en: {
    discardQuestion: 'Discard your changes?',
    discard: 'Discard',
    keepEditing: 'Keep editing',

    presets: 'Start from',
    preset: { children: 'Children', racing: 'Ski racing', work: 'Work' },
    source: {
      children: (limit: string) =>
        `Canadian Paediatric Society: children stay indoors at a wind chill of ${limit} or colder.`,
      racing: (limit: string) =>
        `International Ski Federation (FIS), 2007 rules: cross-country races are delayed or cancelled when the air is below ${limit}.`,
      work: (): string => 'Enter the limit from your employer’s own cold-weather policy.',
    },
    measure: 'Goes by',
    limit: 'Limit',
    marks: (limit: string) => `Marks every hour with ${limit} or colder.`,
    calmHours: 'Calm hours have no wind chill, and count by their exposure in light wind.',
    removeLimit: 'Remove limit',
    limitRemoved: 'Limit removed',

    name: 'Name',
    nameExample: 'School run',
    from: 'From',
    to: 'To',
    toOptional: 'To (optional)',
    badTime: 'Enter a time, such as 8:30, 17:00 or 5 pm',
    weekdays: 'Starts on',
    noWeekday: 'Choose at least one day',
    deleted: (name: string) => `Deleted ${name}`,

    length: 'Length',
    allowedHours: 'Allowed hours',
    ahead: 'How far ahead',
    tooShort: (length: string) => `Allow at least ${length}`,
  },
  fr: {
    discardQuestion: 'Abandonner vos modifications?',
    discard: 'Abandonner',
    keepEditing: 'Continuer à modifier',

    presets: 'Point de départ',
    preset: { children: 'Enfants', racing: 'Course de ski', work: 'Travail' },
    source: {
      children: (limit) =>
        `Société canadienne de pédiatrie\u00a0: les enfants restent à l’intérieur par un refroidissement éolien de ${limit} ou moins.`,
      racing: (limit) =>
        `Fédération internationale de ski (FIS), règles de 2007\u00a0: les courses de fond sont retardées ou annulées quand l’air est sous ${limit}.`,
      work: () => 'Entrez la limite prévue par la politique de votre employeur sur le travail au froid.',
    },
    measure: 'Selon',
    limit: 'Limite',
    marks: (limit) => `Heures marquées\u00a0: ${limit} ou moins.`,
    calmHours:
      'Les heures calmes n’ont pas de refroidissement éolien et comptent selon l’exposition par vent faible.',
    removeLimit: 'Retirer la limite',
    limitRemoved: 'Limite retirée',

    name: 'Nom',
    nameExample: 'Trajet d’école',
    from: 'De',
    to: 'À',
    toOptional: 'À (facultatif)',
    badTime: 'Entrez une heure, comme 8 h 30 ou 17:00',
    weekdays: 'Commence le',
    noWeekday: 'Choisissez au moins un jour',
    deleted: (name) => `Horaire supprimé\u00a0: ${name}`,

    length: 'Durée',
    allowedHours: 'Heures permises',
    ahead: 'Période',
    tooShort: (length) => `Prévoyez au moins ${length}`,
  },
});
