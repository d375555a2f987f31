import type { en } from '../en/notify';

export const fr: typeof en = {
  label: 'Me prévenir',
  when: { off: 'Jamais', always: 'Chaque fois', trouble: 'Limite atteinte ou danger' },
  ahead: 'Combien de temps avant',
  evening: 'La veille au soir',
  next: (time) => `Prochaine notification\u00a0: ${time}`,
  quiet: 'Rien dans cette prévision n’en déclencherait une.',
  unlessUpdated: (time) => `Sans nouvelle prévision d’ici ${time}\u00a0:`,
  noLimit:
    'Sans limite, seuls le froid humide, la pluie verglaçante et la poudrerie comptent, quel que soit le froid.',
  followsViewed: 'Elles portent sur le dernier lieu consulté. Choisissez un favori pour fixer le lieu.',
  phoneOnly: 'L’appli pour téléphone envoie les notifications. Un navigateur n’en montre qu’un aperçu.',
  access: {
    askable: { message: 'L’appli ne peut pas vous prévenir sans votre autorisation.', action: 'Autoriser' },
    refused: {
      message: 'Les notifications sont désactivées dans les réglages du téléphone\u00a0: aucune n’arrivera.',
      action: 'Ouvrir les réglages',
    },
  },
};
