import type { CategoryKey } from '@windchill/core/exposure/exposure';

export type AdviceTopic = 'dress' | 'cover' | 'watch' | 'move' | 'time' | 'indoors' | 'wet' | 'children';

interface Guidance {
  concern: string;
  /** The one line that stays in sight. */
  wear: string;
  advice: [AdviceTopic, string][];
}

interface GuidanceText {
  whatToDo: string;
  general: string;
  freezeTime: Partial<Record<CategoryKey, string>>;
  skinFreezes(time: string): string;
  strongWind(limit: string): string;
  labelled(risk: string, freezing: string): string;
  wet: Record<'title' | 'wear' | 'onTop' | 'later' | 'take' | 'why' | 'advice' | 'ice', string> & {
    beside(risk: string): string;
  };
  children: { dress: string; shorten(from: string): string; indoors(from: string): string };
  byCategory: Record<CategoryKey, Guidance>;
}

export const ranges = { high: '10–30 min', veryHigh: '5–10 min', severe: '2–5 min' };

export const en: GuidanceText = {
  whatToDo: 'What to do',
  general: 'General guidance. It varies by person and conditions.',
  freezeTime: { ...ranges, extreme: 'under 2 min' },
  skinFreezes: (time) => `Skin can freeze in ${time}`,
  strongWind: (limit) => `In a wind over ${limit}, skin can freeze sooner.`,
  labelled: (risk, freezing) => `${risk}: ${freezing}`,
  wet: {
    title: 'Wet and cold',
    beside: (risk) => `${risk}, but wet and cold`,
    wear: 'Wet clothes chill fast. Wear waterproofs.',
    onTop: 'Wear waterproofs on top.',
    later: 'Take waterproofs for later.',
    take: 'Take waterproofs',
    why: 'Wet clothes chill fast.',
    advice: 'Wet clothes can bring hypothermia even above freezing: stay dry, and change if you get soaked',
    ice: 'Freezing rain coats roads and paths with ice',
  },
  children: {
    dress: 'Children need one more layer than an adult, and a neck warmer rather than a scarf',
    shorten: (from) =>
      `Keep children’s outings short. The Canadian Paediatric Society advises it from a wind chill of ${from}`,
    indoors: (from) =>
      `Keep children indoors. The Canadian Paediatric Society advises it from a wind chill of ${from}`,
  },
  byCategory: {
    low: {
      wear: 'Dress warmly and stay dry.',
      concern: 'Slightly uncomfortable.',
      advice: [['dress', 'Dress warmly and stay dry']],
    },
    moderate: {
      wear: 'Layers, a windproof shell, hat and mitts.',
      concern: 'A long time outside in too little clothing can bring hypothermia or frostbite.',
      advice: [
        ['dress', 'Layers, with a windproof one outside'],
        ['cover', 'Hat, mitts, scarf and warm waterproof boots'],
        ['move', 'Stay dry and keep moving'],
      ],
    },
    high: {
      wear: 'Cover all skin. Windproof layers and mitts.',
      concern: 'Frostbite is a real danger, and so is hypothermia on a long outing.',
      advice: [
        ['dress', 'Warm layers, windproof outside, with hat, mitts and boots'],
        ['cover', 'Cover bare skin with a neck warmer or mask'],
        ['watch', 'Look for numb or white patches on face, ears, fingers and toes'],
        ['move', 'Stay dry and keep moving'],
      ],
    },
    veryHigh: {
      wear: 'No bare skin. Windproof layers and a mask.',
      concern: 'Frostbite comes within minutes, and hypothermia sooner.',
      advice: [
        ['dress', 'Warm layers, windproof outside, with hat, mitts and boots'],
        ['cover', 'Leave no skin bare'],
        ['watch', 'Look for numb or white patches on face, ears, fingers and toes'],
        ['move', 'Stay dry and keep moving'],
      ],
    },
    severe: {
      wear: 'Your warmest layers, face covered. Keep it short.',
      concern: 'Frostbite comes very fast. A long outing carries a grave danger of hypothermia.',
      advice: [
        ['dress', 'Your warmest layers, windproof outside'],
        ['cover', 'Cover all skin, face included'],
        ['watch', 'Check face, hands and feet often'],
        ['time', 'Be ready to shorten or call off outdoor plans'],
      ],
    },
    extreme: {
      wear: 'Stay indoors.',
      concern: 'Being outside is dangerous.',
      advice: [['indoors', 'Do not go out']],
    },
  },
};
