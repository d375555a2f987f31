import { catalogue } from './catalogue';

const EQUATION = '13.12 +\u00a00.6215·T −\u00a011.37·V^0.16 +\u00a00.3965·T·V^0.16';
const FRENCH_EQUATION = EQUATION.replaceAll('.', ',');

/** Screen readers skip these signs. */
function spoken(equation: string, words: Record<string, string>): string {
  return equation.replace(/\s?([−·^])\s?/g, (_match, sign: string) => ` ${words[sign]} `);
}

export const methodText = catalogue({
  en: {
    example: (temp: string, wind: string) => `Air ${temp}, wind ${wind}`,
    equation: EQUATION,
    spokenEquation: spoken(EQUATION, { '−': 'minus', '·': 'times', '^': 'to the power of' }),
    derived: {
      title: 'Worked out on your device',
      paragraphs: [
        'Wind carries heat away from skin. Wind chill is the temperature at which calm air would cool your face just as fast.',
        'The provider sends air temperature and sustained wind. This app derives the wind chill from them, so it can differ from a figure published elsewhere. The forecast, the Calculator and the widget all use the same method.',
      ],
    },
    formula: {
      title: 'The formula',
      paragraphs: [
        'T is the air temperature in °C, and V the sustained wind in km/h at a height of 10 m. Gusts do not count. This is the index that Canada and the United States adopted in 2001.',
        'The result is converted to your unit and then rounded once, to a whole degree. The risk category comes from the whole °C value, whichever unit you see.',
      ],
    },
    limits: (maxTemp: string, leastWind: string) => ({
      title: 'Where it applies',
      paragraphs: [
        `The formula holds for air at ${maxTemp} or colder and a wind of at least ${leastWind}. Outside those limits the app says why there is no wind chill, and shows the air temperature, labelled as such.`,
      ],
    }),
    calm: (freezing: string) => ({
      title: 'Calm air is not safe air',
      paragraphs: [
        `At ${freezing} or colder, an hour too calm for a wind chill still has a risk category. It comes from Environment and Climate Change Canada’s formula for light wind, whose number is never shown.`,
      ],
    }),
    age: {
      title: 'Now, and the days ahead',
      paragraphs: [
        'A reading counts as current for an hour. After that you see the forecast for the present hour, labelled as a forecast. Old data is marked in amber, and once the forecast has run out there is no number.',
        'A day shows its lowest hourly wind chill and the category of its worst hour. Where hours are lacking, its lowest temperature is paired with its highest wind and marked “est.”',
      ],
    },
    leftOut: {
      title: 'What it leaves out',
      paragraphs: [
        'Bright sun makes it feel milder. Wet skin, gusts and your own speed make it colder. Wind cools objects faster, but never below the temperature of the air.',
      ],
    },
  },
  fr: {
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
      ],
    },
    leftOut: {
      title: 'Ce que l’indice ignore',
      paragraphs: [
        'Un grand soleil adoucit la sensation. Une peau mouillée, les rafales et votre propre vitesse l’aggravent. Le vent refroidit les objets plus vite, mais jamais sous la température de l’air.',
      ],
    },
  },
});
