import { type en, ranges } from '../en/guidance';

export const fr: typeof en = {
  whatToDo: 'Que faire',
  general: 'Conseils généraux. Ils varient selon la personne et les conditions.',
  freezeTime: { ...ranges, extreme: 'moins de 2 min' },
  skinFreezes: (time) => `La peau peut geler en ${time}`,
  strongWind: (limit) => `Par un vent de plus de ${limit}, la peau peut geler plus vite.`,
  byCategory: {
    low: {
      concern: 'Léger inconfort.',
      advice: [['dress', 'Habillez-vous chaudement et restez au sec']],
    },
    moderate: {
      concern: 'Rester longtemps dehors trop peu vêtu peut causer une hypothermie ou des gelures.',
      advice: [
        ['dress', 'Plusieurs couches, sous un coupe-vent'],
        ['cover', 'Tuque, mitaines, foulard et bottes chaudes et imperméables'],
        ['move', 'Restez au sec et bougez'],
      ],
    },
    high: {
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
      concern: 'Les gelures surviennent très vite. Une longue sortie expose à un grave danger d’hypothermie.',
      advice: [
        ['dress', 'Vos couches les plus chaudes, sous un coupe-vent'],
        ['cover', 'Couvrez toute la peau, visage compris'],
        ['watch', 'Vérifiez souvent le visage, les mains et les pieds'],
        ['time', 'Prévoyez d’écourter ou d’annuler vos activités extérieures'],
      ],
    },
    extreme: {
      concern: 'Il est dangereux d’être dehors.',
      advice: [['indoors', 'Ne sortez pas']],
    },
  },
};
