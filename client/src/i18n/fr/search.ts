import type { en } from '../en/search';

export const fr: typeof en = {
  field: 'Rechercher un lieu',
  placeholder: 'Lieu ou code postal',
  clear: 'Effacer',
  hint: 'Cherchez une ville, un sommet, une station de ski, un lac, un parc, un aéroport ou un code postal canadien ou américain. Vous pouvez aussi coller un lien de carte ou des coordonnées comme 50.06, −122.96.',
  recent: 'Récents',
  clearRecent: 'Effacer les récents',
  saved: 'Favoris',
  preparing: 'Chargement de la liste des lieux. Une seule fois suffit.',
  restComing: 'Seulement les grandes villes pour l’instant. Les autres lieux arrivent.',
  failed:
    'La liste des lieux n’a pas pu être chargée. Les coordonnées et les liens de carte fonctionnent sans elle.',
  restFailed: 'Recherche limitée aux grandes villes\u00a0: le reste de la liste n’a pas pu être chargé.',
  outdated: 'La liste des lieux demande la nouvelle version de l’application.',
  update: 'Mettre à jour',
  none: 'Aucun lieu trouvé',
  noneBody: 'Vérifiez l’orthographe ou essayez une ville voisine.',
  notIn: (area) => `${area}\u00a0: aucun lieu de ce nom`,
  notExactly: 'Aucun lieu de ce nom exact',
  similar: 'Noms semblables\u00a0:',
  similarElsewhere: 'Noms semblables ailleurs\u00a0:',
  guess: 'Nom semblable',
  chooseOnMap: 'Choisir sur la carte',
  count: (count) => (count === 1 ? '1 lieu trouvé' : `${count} lieux trouvés`),
  kinds: {
    town: '',
    hamlet: '',
    summit: 'Sommet',
    pass: 'Col',
    hut: 'Refuge',
    ski: 'Station de ski',
    lake: 'Lac',
    park: 'Parc',
    range: 'Massif',
    airport: 'Aéroport',
  },
  postalCode: (code) => `Code postal ${code}`,
  postalMiss: {
    rural: {
      title: 'Ce code postal couvre un territoire trop vaste',
      body: 'Des centaines de kilomètres peuvent séparer les codes ruraux qui commencent ainsi. Tapez plutôt le nom de la localité.',
    },
    unknown: {
      title: 'Ce code postal n’est pas répertorié',
      body: 'Seuls ceux du Canada et des États-Unis le sont. Tapez plutôt le nom de la localité.',
    },
  },
  openPoint: 'Ouvrir ce point exact',
  outOfRange: {
    title: 'Ces coordonnées sont hors limites',
    body: 'La latitude vient d’abord, de −90 à 90. La longitude va de −180 à 180.',
  },
  shortened: {
    title: 'Un lien raccourci ne se lit pas hors ligne',
    body: 'Seul son site sait où il mène, et les recherches restent sur cet appareil. Ouvrez-le, puis collez l’adresse complète ou les coordonnées.',
  },
  noPosition: {
    title: 'Ce lien ne contient aucune position',
    body: 'Placez un repère sur cette carte, puis collez son adresse ou ses coordonnées.',
  },
  credit: 'Lieux\u00a0: GeoNames, Nodin Cutfeet, © les contributeurs d’OpenStreetMap et d’autres',
};
