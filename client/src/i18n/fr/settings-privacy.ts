import type { en } from '../en/settings-privacy';

export const fr: typeof en = {
  summary: {
    title: 'Ni compte, ni publicité, ni pistage',
    paragraphs: [
      'L’application ne mesure pas l’audience, ne dépose aucun témoin et n’envoie aucun identifiant qui lui soit propre. Cette page nomme tous ceux qui reçoivent une requête, et ce qu’ils reçoivent. Un lien que vous suivez ouvre un site soumis à sa propre politique.',
    ],
  },
  device: {
    title: 'Gardé sur cet appareil',
    paragraphs: [
      'La liste de vos favoris et leurs noms, les derniers lieux consultés, vos horaires, vos réglages et les prévisions récentes sont enregistrés sur cet appareil. Ce que vous tapez dans la recherche et le calculateur y est aussi traité.',
      'Une sauvegarde exportée contient, sans chiffrement, les coordonnées exactes de vos favoris. Elle ne va que là où vous l’envoyez.',
      '«\u00a0Supprimer tous les favoris\u00a0» efface les lieux et les prévisions. Votre système ou votre navigateur peut en garder ses propres copies, dans son cache, son historique ou ses sauvegardes.',
    ],
  },
  backend: {
    title: 'Notre serveur',
    paragraphs: [
      'Pour chaque lieu que vous ouvrez, enregistrez ou touchez sur la carte, le serveur de l’application reçoit les coordonnées arrondies à deux décimales, soit environ un kilomètre, et l’altitude éventuelle arrondie à dix mètres. Une demande d’alertes indique aussi votre langue. Comme tout serveur, il voit votre adresse IP et le type d’appareil ou de navigateur.',
      'Il ne consigne ni coordonnées ni adresses. Il ne garde votre adresse qu’en mémoire, pour limiter les afflux de requêtes, et compte celles de la journée sous un code qui change chaque jour, créé avec une clé secrète. Il conserve la météo d’un lieu une journée, sans noter qui l’a demandée.',
    ],
  },
  providers: {
    title: 'Services météo',
    paragraphs: [
      'Notre serveur transmet les coordonnées et l’altitude arrondies à Open-Meteo ou, à défaut, à MET Norway. Pour les alertes, il transmet les coordonnées au National Weather Service si le lieu est aux États-Unis ou tout près, et à Environnement et Changement climatique Canada s’il est au Canada ou tout près.',
      'Ils voient l’adresse de notre serveur, jamais la vôtre. Ils peuvent consigner les coordonnées\u00a0: jusqu’à 90 jours pour Open-Meteo.',
      'Notre serveur obtient les relevés des stations en un seul fichier mondial de l’Aviation Weather Center de la NOAA, qui ne reçoit donc aucune coordonnée.',
    ],
  },
  website: {
    title: 'Ce site',
    paragraphs: [
      'Votre navigateur télécharge l’application et sa liste de lieux depuis ce site. Si vous ouvrez un lien vers un lieu, le site reçoit le lien entier, avec ses coordonnées et son nom. Notre serveur ne le consigne pas.',
    ],
  },
  map: {
    title: 'Carte',
    apple:
      'Quand vous utilisez la carte, Plans d’Apple reçoit votre adresse IP et les zones que vous regardez, d’autant plus précises que vous zoomez.',
    tiles: (host) =>
      `Quand vous utilisez la carte, ses tuiles viennent de ${host}, qui reçoit votre adresse IP et les zones que vous regardez, d’autant plus précises que vous zoomez.`,
    outline:
      'La carte est tracée d’après un contour fourni avec l’application. Aucune tuile n’est demandée à un tiers.',
    layer:
      'Les couleurs du refroidissement éolien viennent de notre serveur. Il apprend quels carrés de la carte vous regardez, larges d’au moins 1,4°, et pour quelle heure, et n’en consigne rien. Il demande le monde entier à la NOAA, qui n’apprend rien de vous. Couleurs désactivées, rien n’est demandé.',
  },
  location: {
    title: 'Votre position',
    paragraphs: [
      'Elle n’est demandée que si vous touchez un bouton de localisation, jamais en arrière-plan. Le service de localisation de votre système la détermine, et peut envoyer à son fabricant, comme Apple ou Google, des données sur les réseaux Wi-Fi et mobiles voisins.',
      'La position devient alors un lieu comme un autre\u00a0: notre serveur ne la reçoit qu’arrondie.',
    ],
  },
  notifications: {
    title: 'Notifications',
    paragraphs: [
      'Elles sont rédigées et programmées sur votre téléphone, sans service d’envoi. Aucun serveur ne connaît vos horaires ni leurs limites. Une notification peut les afficher, avec le lieu, sur l’écran verrouillé.',
      'Tant qu’un horaire vous prévient, l’application demande en arrière-plan la météo de son lieu à notre serveur, comme pour le widget.',
    ],
  },
  widget: {
    title: 'Widget',
    refresh:
      'Sur un téléphone, l’application demande à notre serveur la météo du lieu du widget environ toutes les 30 minutes, si le système le permet, même quand elle est fermée. Cette requête porte les coordonnées arrondies et précise qu’elle est faite en arrière-plan.',
    android:
      'Sur Android, le widget est une image que les autres applications du téléphone peuvent lire, avec le nom du lieu et sa météo.',
  },
};
