import type { en } from '../en/shell';

export const fr: typeof en = {
  elsewhere: {
    title: 'Ouvert dans un autre onglet',
    body: 'Vos lieux sont toujours enregistrés. Un seul onglet à la fois peut les utiliser. Si l’autre onglet ne cède pas, fermez-le.',
    retry: 'Utiliser ici',
  },
  unreadable: {
    title: 'Vos données n’ont pas pu être lues',
    body: 'Les favoris et les réglages n’ont pas été modifiés. Le stockage est peut-être plein, endommagé, ou bloqué comme dans certaines fenêtres privées.',
    retry: 'Réessayer',
  },
  goOnWithout: 'Continuer sans mes données',
  startOver: {
    name: 'Repartir à zéro',
    question: 'Tout effacer et repartir à zéro?',
    consequence:
      'Les favoris, horaires, limites et réglages de cet appareil seront effacés. Cette action est irréversible. Si vous avez une sauvegarde, vous pourrez l’importer dans les réglages.',
    confirm: 'Effacer et repartir à zéro',
    failed:
      'Le stockage ne fonctionne toujours pas. Il est peut-être plein, ou bloqué pour cette application.',
  },
  notFound: { title: 'Page introuvable', body: 'Ce lien ne mène nulle part dans l’application.' },
  crashed: {
    title: 'Une erreur est survenue',
    body: 'Cet écran n’a pas pu s’afficher. Vos lieux sont toujours enregistrés.',
  },
  clearAndRetry: 'Effacer les prévisions et réessayer',
  notLoaded: 'Cette partie de l’application n’a pas pu être chargée. Vérifiez votre connexion.',
};
