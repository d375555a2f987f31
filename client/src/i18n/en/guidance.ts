import type { CategoryKey } from '@windchill/core/exposure/exposure';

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

export const ranges = { high: '10–30 min', veryHigh: '5–10 min', severe: '2–5 min' };

export const en: GuidanceText = {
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
};
