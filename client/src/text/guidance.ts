import type { CategoryKey } from '@windchill/core/exposure';

import { catalogue } from './catalogue';

export type AdviceTopic = 'dress' | 'cover' | 'watch' | 'move' | 'time' | 'indoors';

interface Guidance {
  concern: string;
  advice: [AdviceTopic, string][];
}

interface GuidanceText {
  whatToDo: string;
  general: string;
  freezeTime: Partial<Record<CategoryKey, string>>;
  skinFreezes(time: string): string;
  strongWind(limit: string): string;
  byCategory: Record<CategoryKey, Guidance>;
}

const ranges = { high: '10–30 min', veryHigh: '5–10 min', severe: '2–5 min' };

/** Our summary of Environment and Climate Change Canada's wind chill guidance. */
export const guidanceText = catalogue<GuidanceText>({
  en: {
    whatToDo: 'What to do',
    general: 'General guidance. It varies by person and conditions.',
    freezeTime: { ...ranges, extreme: 'under 2 min' },
    skinFreezes: (time) => `Skin can freeze in ${time}`,
    strongWind: (limit) => `In a wind over ${limit}, skin can freeze sooner.`,
    byCategory: {
      low: {
        concern: 'Slightly uncomfortable.',
        advice: [['dress', 'Dress warmly and stay dry']],
      },
      moderate: {
        concern: 'A long time outside in too little clothing can bring hypothermia or frostbite.',
        advice: [
          ['dress', 'Layers, with a windproof one outside'],
          ['cover', 'Hat, mitts, scarf and warm waterproof boots'],
          ['move', 'Stay dry and keep moving'],
        ],
      },
      high: {
        concern: 'Frostbite is a real danger, and so is hypothermia on a long outing.',
        advice: [
          ['dress', 'Warm layers, windproof outside, with hat, mitts and boots'],
          ['cover', 'Cover bare skin with a neck warmer or mask'],
          ['watch', 'Look for numb or white patches on face, ears, fingers and toes'],
          ['move', 'Stay dry and keep moving'],
        ],
      },
      veryHigh: {
        concern: 'Frostbite comes within minutes, and hypothermia sooner.',
        advice: [
          ['dress', 'Warm layers, windproof outside, with hat, mitts and boots'],
          ['cover', 'Leave no skin bare'],
          ['watch', 'Look for numb or white patches on face, ears, fingers and toes'],
          ['move', 'Stay dry and keep moving'],
        ],
      },
      severe: {
        concern: 'Frostbite comes very fast. A long outing carries a grave danger of hypothermia.',
        advice: [
          ['dress', 'Your warmest layers, windproof outside'],
          ['cover', 'Cover all skin, face included'],
          ['watch', 'Check face, hands and feet often'],
          ['time', 'Be ready to shorten or call off outdoor plans'],
        ],
      },
      extreme: {
        concern: 'Being outside is dangerous.',
        advice: [['indoors', 'Do not go out']],
      },
    },
  },
  fr: {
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
        concern:
          'Les gelures surviennent très vite. Une longue sortie expose à un grave danger d’hypothermie.',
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
  },
});
