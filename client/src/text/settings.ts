import { catalogue } from './catalogue';

/** Each in its own language, so that whoever cannot read the current one finds theirs. */
const languageNames = { en: 'English', fr: 'Français' };

export const settingsText = catalogue({
  en: {
    units: 'Units',
    display: 'Display',
    clock: 'Clock',
    clocks: { '24h': '24-hour', '12h': '12-hour' },
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'System', ...languageNames },
    widget: 'Widget',
    lastViewed: 'Last viewed place',
    pages: {
      method: 'Method',
      exposure: 'Exposure guide',
      attribution: 'Data attribution',
      privacy: 'Privacy',
      sources: 'Official sources',
    },
    detached:
      'Your stored data could not be read, so it cannot be changed or deleted. These settings last until you close the app.',
    clearCache: {
      name: 'Clear cache',
      question: 'Clear the cache?',
      consequence:
        'This removes every forecast and alert stored on this device, so none will show offline until it is fetched again. Saved places and settings stay.',
      confirm: 'Clear',
      done: 'Cache cleared',
    },
    deleteAll: {
      name: 'Delete all saved places',
      question: 'Delete all saved places?',
      consequence: 'This also clears the last viewed place, the cache and the widget. It cannot be undone.',
      confirm: 'Delete all',
      done: 'All saved places deleted',
    },
  },
  fr: {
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
        'Le dernier lieu consulté, le cache et le widget seront aussi effacés. Cette action est irréversible.',
      confirm: 'Tout supprimer',
      done: 'Tous les favoris ont été supprimés',
    },
  },
});
