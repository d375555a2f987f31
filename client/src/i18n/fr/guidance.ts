import { type en, ranges } from '../en/guidance';

export const fr: typeof en = {
  whatToDo: 'Que faire',
  general: 'Conseils généraux. Ils varient selon la personne et les conditions.',
  freezeTime: { ...ranges, extreme: 'moins de 2 min' },
  skinFreezes: (time) => `La peau peut geler en ${time}`,
  strongWind: (limit) => `Par un vent de plus de ${limit}, la peau peut geler plus vite.`,
  labelled: (risk, freezing) => `${risk}\u00a0: ${freezing}`,
  wet: {
    title: 'Froid et humide',
    beside: (risk) => `${risk}, mais froid et humide`,
    wear: 'Mouillé, on se refroidit vite. Portez un imperméable.',
    onTop: 'Ajoutez un imperméable.',
    later: 'Prévoyez un imperméable.',
    take: 'Prévoyez un imperméable',
    why: 'Mouillé, on se refroidit vite.',
    advice:
      'Des vêtements mouillés peuvent causer une hypothermie même sans gel\u00a0: restez au sec, et changez-vous s’ils sont trempés',
    ice: 'La pluie verglaçante couvre de glace routes et trottoirs',
  },
  children: {
    dress: 'Il faut aux enfants une couche de plus qu’à un adulte, et un cache-cou plutôt qu’un foulard',
    shorten: (from) =>
      `Écourtez les sorties des enfants. La Société canadienne de pédiatrie le conseille dès un refroidissement de ${from}`,
    indoors: (from) =>
      `Gardez les enfants à l’intérieur. La Société canadienne de pédiatrie le conseille dès un refroidissement de ${from}`,
  },
  byCategory: {
    low: {
      wear: 'Habillez-vous chaudement, restez au sec.',
      concern: 'Léger inconfort.',
      advice: [['dress', 'Habillez-vous chaudement et restez au sec']],
    },
    moderate: {
      wear: 'Des couches, un coupe-vent, tuque et mitaines.',
      concern: 'Rester longtemps dehors trop peu vêtu peut causer une hypothermie ou des gelures.',
      advice: [
        ['dress', 'Plusieurs couches, sous un coupe-vent'],
        ['cover', 'Tuque, mitaines, foulard et bottes chaudes et imperméables'],
        ['move', 'Restez au sec et bougez'],
      ],
    },
    high: {
      wear: 'Couvrez toute la peau. Coupe-vent et mitaines.',
      concern: 'Les gelures sont un vrai danger, tout comme l’hypothermie lors d’une longue sortie.',
      advice: [
        ['dress', 'Des couches chaudes sous un coupe-vent, avec tuque, mitaines et bottes'],
        ['cover', 'Couvrez la peau nue d’un cache-cou ou d’un masque'],
        [
          'watch',
          'Guettez les plaques blanches ou engourdies au visage, aux oreilles, aux doigts et aux orteils',
        ],
        ['move', 'Restez au sec et bougez'],
      ],
    },
    veryHigh: {
      wear: 'Aucune peau nue. Coupe-vent et masque.',
      concern: 'Les gelures surviennent en quelques minutes, et l’hypothermie plus tôt.',
      advice: [
        ['dress', 'Des couches chaudes sous un coupe-vent, avec tuque, mitaines et bottes'],
        ['cover', 'Ne laissez aucune peau nue'],
        [
          'watch',
          'Guettez les plaques blanches ou engourdies au visage, aux oreilles, aux doigts et aux orteils',
        ],
        ['move', 'Restez au sec et bougez'],
      ],
    },
    severe: {
      wear: 'Vos couches les plus chaudes, visage couvert. Sortez peu.',
      concern: 'Les gelures surviennent très vite. Une longue sortie expose à un grave danger d’hypothermie.',
      advice: [
        ['dress', 'Vos couches les plus chaudes, sous un coupe-vent'],
        ['cover', 'Couvrez toute la peau, visage compris'],
        ['watch', 'Vérifiez souvent le visage, les mains et les pieds'],
        ['time', 'Prévoyez d’écourter ou d’annuler vos activités extérieures'],
      ],
    },
    extreme: {
      wear: 'Restez à l’intérieur.',
      concern: 'Il est dangereux d’être dehors.',
      advice: [['indoors', 'Ne sortez pas']],
    },
  },
};
