import { catalogue } from './catalogue';

export const shellText = catalogue({
  en: {
    elsewhere: {
      title: 'Open in another tab',
      body: 'Your places are still stored. Only one tab can use them at a time. If the other tab does not let go, close it.',
      retry: 'Use here',
    },
    unreadable: {
      title: 'Your stored data could not be read',
      body: 'Saved places and settings have been left untouched. Storage may be blocked, as in some private windows, or damaged.',
      retry: 'Try again',
    },
    goOnWithout: 'Continue without stored data',
    notFound: { title: 'Page not found', body: 'This link does not lead anywhere in the app.' },
    crashed: {
      title: 'Something went wrong',
      body: 'This screen could not be drawn. Your places are still stored.',
    },
    clearAndRetry: 'Clear forecasts and retry',
    notLoaded: 'This part of the app could not be loaded. Check your connection.',
  },
  fr: {
    elsewhere: {
      title: 'Ouvert dans un autre onglet',
      body: 'Vos lieux sont toujours enregistrés. Un seul onglet à la fois peut les utiliser. Si l’autre onglet ne cède pas, fermez-le.',
      retry: 'Utiliser ici',
    },
    unreadable: {
      title: 'Vos données n’ont pas pu être lues',
      body: 'Les favoris et les réglages n’ont pas été modifiés. Le stockage est peut-être bloqué, comme dans certaines fenêtres privées, ou endommagé.',
      retry: 'Réessayer',
    },
    goOnWithout: 'Continuer sans mes données',
    notFound: { title: 'Page introuvable', body: 'Ce lien ne mène nulle part dans l’application.' },
    crashed: {
      title: 'Une erreur est survenue',
      body: 'Cet écran n’a pas pu s’afficher. Vos lieux sont toujours enregistrés.',
    },
    clearAndRetry: 'Effacer les prévisions et réessayer',
    notLoaded: 'Cette partie de l’application n’a pas pu être chargée. Vérifiez votre connexion.',
  },
});
