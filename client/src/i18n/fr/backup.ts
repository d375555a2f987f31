import { MAX_SAVED_PLACES } from '@windchill/core/places/place';
import { MAX_ROUTINES } from '@windchill/core/plan/choices';

import type { en } from '../en/backup';

export const fr: typeof en = {
  export: 'Exporter une sauvegarde',
  exportDetail: 'Favoris, horaires, limites et réglages, en un fichier',
  exportFailed: 'La sauvegarde n’a pas pu être exportée.',
  import: 'Importer une sauvegarde',
  importDetail: 'Complète vos données, sans rien supprimer',
  question: 'Importer cette sauvegarde?',
  nothingNew: 'Rien de nouveau dans cette sauvegarde',
  places: (count) => (count === 1 ? '1 lieu' : `${count} lieux`),
  routines: (count) => (count === 1 ? '1 horaire' : `${count} horaires`),
  adds: (what) => `Ajoute ${what}`,
  addsLimit: 'Définit votre limite',
  ownLimit: 'votre limite',
  present: 'Déjà ici, sans changement',
  noRoom: (what) => `Pas de place pour ${what}`,
  room: `Vous pouvez garder ${MAX_SAVED_PLACES} lieux et ${MAX_ROUTINES} horaires. Supprimez-en, puis importez de nouveau.`,
  settings: 'Unités et autres réglages',
  whose: { mine: 'Les miens', backup: 'Ceux du fichier' },
  confirm: 'Importer',
  done: 'Sauvegarde importée',
  refused: 'Impossible d’importer ce fichier',
  problem: {
    empty: 'Il est vide.',
    foreign: 'Ce n’est pas une sauvegarde de cette application.',
    newer: 'Il vient d’une version plus récente de l’application. Mettez celle-ci à jour, puis réessayez.',
    tooLarge: 'Il dépasse 1\u00a0Mo, ce qui est trop pour une sauvegarde.',
    notUtf8: 'Il a été enregistré dans un autre encodage. Enregistrez-le en UTF-8, ou utilisez l’original.',
    broken: 'Il est endommagé\u00a0: il est incomplet, ou n’est plus du JSON valide.',
    notOpened: 'Il n’a pas pu être ouvert.',
  },
  badField: (field) => `Il est endommagé\u00a0: «\u00a0${field}\u00a0» est absent ou invalide.`,
  unchanged: 'Rien n’a été modifié.',
};
