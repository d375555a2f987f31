import type { en } from '../en/sky';

export const fr: typeof en = {
  sky: {
    clear: 'Dégagé',
    partlyCloudy: 'Éclaircies',
    cloudy: 'Nuageux',
    fog: 'Brouillard',
    rain: 'Pluie',
    freezingRain: 'Pluie verglaçante',
    sleet: 'Neige fondante',
    snow: 'Neige',
    thunder: 'Orage',
  },
  hazard: { freezingRain: 'Pluie verglaçante', blowingSnow: 'Poudrerie', wetCold: 'Froid humide' },
  amountOf: (amount, what) => `${amount} de ${what}`,
  meltedSnow: 'neige, en eau',
  atLeast: (amounts) => `au moins ${amounts}`,
  percent: (value) => `${value}\u00a0%`,
  chance: (percent) => `probabilité de ${percent}`,
  precipChance: (percent) => `${percent} de probabilité de précipitations`,
  and: 'et',
  atTimes: (times) => `par moments ${times}`,
  from: (time) => `dès ${time}`,
  until: (time) => `jusqu’à ${time}`,
  untilAtLeast: (time) => `jusqu’à ${time} au moins`,
  allDay: 'toute la journée',
};
