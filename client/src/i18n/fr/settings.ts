import { type en, languageNames } from '../en/settings';

export const fr: typeof en = {
  units: 'Unités',
  display: 'Affichage',
  clock: 'Format de l’heure',
  clocks: { '24h': '24 heures', '12h': '12 heures' },
  appearance: 'Apparence',
  appearances: { system: 'Système', light: 'Claire', dark: 'Sombre' },
  language: 'Langue',
  languages: { system: 'Système', ...languageNames },
  widget: 'Widget',
  lastViewed: 'Dernier lieu consulté',
  pages: {
    method: 'Méthode',
    exposure: 'Guide d’exposition',
    attribution: 'Provenance des données',
    privacy: 'Vie privée',
    sources: 'Sources officielles',
  },
  detached:
    'Vos données n’ont pas pu être lues\u00a0: impossible de les modifier ou de les supprimer. Ces réglages valent jusqu’à la fermeture de l’application.',
  clearCache: {
    name: 'Vider le cache',
    question: 'Vider le cache?',
    consequence:
      'Toutes les prévisions et alertes gardées sur cet appareil seront effacées\u00a0: aucune ne s’affichera hors ligne avant d’être téléchargée de nouveau. Les favoris et les réglages restent.',
    confirm: 'Vider',
    done: 'Cache vidé',
  },
  deleteAll: {
    name: 'Supprimer tous les favoris',
    question: 'Supprimer tous les favoris?',
    consequence:
      'Le dernier lieu consulté, les lieux récents, le cache et le widget seront aussi effacés, et les notifications désactivées. Vos horaires restent et suivront le lieu consulté. Cette action est irréversible.',
    confirm: 'Tout supprimer',
    done: 'Tous les favoris ont été supprimés',
  },
};
