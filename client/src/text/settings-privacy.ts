import { catalogue } from './catalogue';

/** Every sentence is a promise. Change it together with any request that the app or the server makes. */
export const privacyText = catalogue({
  en: {
    summary: {
      title: 'No account, no ads, no tracking',
      paragraphs: [
        'The app has no analytics, sets no cookie and sends no identifier of its own. This page names everyone who receives a request, and what they receive. A link that you follow opens that site, under its own policy.',
      ],
    },
    device: {
      title: 'Kept on this device',
      paragraphs: [
        'Your list of saved places and their names, the last viewed place, your settings and recent forecasts are stored on this device. What you type in Search and the Calculator is handled here too.',
        '“Delete all saved places” erases the places and forecasts. Your system or browser can keep copies of its own, in its cache, history or backups.',
      ],
    },
    backend: {
      title: 'Our server',
      paragraphs: [
        'For each place that you open, save or tap on the map, the app’s backend receives the coordinates rounded to two decimals, about a kilometre. A request for alerts also carries your language. Like any server, it sees your IP address and the kind of device or browser.',
        'It logs no coordinates and no addresses. It holds your address only in memory, to limit floods of requests, and keeps a place’s weather for some hours with no record of who asked.',
      ],
    },
    providers: {
      title: 'Weather services',
      paragraphs: [
        'Our server passes the rounded coordinates to Open-Meteo, or to MET Norway when that fails. For alerts it passes them to the US National Weather Service for a place in or beside the United States, and to Environment and Climate Change Canada for one in or beside Canada.',
        'They see our server’s address, never yours. They may log the coordinates: Open-Meteo for up to 90 days.',
      ],
    },
    website: {
      title: 'This website',
      paragraphs: [
        'Your browser fetches the app and its list of place names from this site. If you open a link to a place, the site receives the whole link, with its coordinates and name. Our server does not log it.',
      ],
    },
    map: {
      title: 'Map',
      apple:
        'When you use the map, Apple Maps receives your IP address and the areas that you look at, as closely as you zoom in.',
      tiles: (host: string) =>
        `When you use the map, its tiles come from ${host}, which receives your IP address and the areas that you look at, as closely as you zoom in.`,
      outline:
        'The map is drawn from an outline that comes with the app. No map tiles are requested from anyone.',
    },
    location: {
      title: 'Your location',
      paragraphs: [
        'It is asked for only when you tap a location button, and never in the background. Your system’s location service finds it, and may send nearby Wi-Fi and mobile network details to its maker, such as Apple or Google.',
        'The position then counts as any other place: our server receives it only rounded.',
      ],
    },
    widget: {
      title: 'Widget',
      refresh:
        'On a phone, the app asks our server for the weather of the widget’s place about every 30 minutes, as the system allows, even while it is closed. That request carries the rounded coordinates and says that it comes from the background.',
      android:
        'On Android the widget is a picture that other apps on the phone can read, with the place’s name and weather on it.',
    },
  },
  fr: {
    summary: {
      title: 'Ni compte, ni publicité, ni pistage',
      paragraphs: [
        'L’application ne mesure pas l’audience, ne dépose aucun témoin et n’envoie aucun identifiant qui lui soit propre. Cette page nomme tous ceux qui reçoivent une requête, et ce qu’ils reçoivent. Un lien que vous suivez ouvre un site soumis à sa propre politique.',
      ],
    },
    device: {
      title: 'Gardé sur cet appareil',
      paragraphs: [
        'La liste de vos favoris et leurs noms, le dernier lieu consulté, vos réglages et les prévisions récentes sont enregistrés sur cet appareil. Ce que vous tapez dans la recherche et le calculateur y est aussi traité.',
        '«\u00a0Supprimer tous les favoris\u00a0» efface les lieux et les prévisions. Votre système ou votre navigateur peut en garder ses propres copies, dans son cache, son historique ou ses sauvegardes.',
      ],
    },
    backend: {
      title: 'Notre serveur',
      paragraphs: [
        'Pour chaque lieu que vous ouvrez, enregistrez ou touchez sur la carte, le serveur de l’application reçoit les coordonnées arrondies à deux décimales, soit environ un kilomètre. Une demande d’alertes indique aussi votre langue. Comme tout serveur, il voit votre adresse IP et le type d’appareil ou de navigateur.',
        'Il ne consigne ni coordonnées ni adresses. Il ne garde votre adresse qu’en mémoire, pour limiter les afflux de requêtes, et conserve la météo d’un lieu quelques heures sans noter qui l’a demandée.',
      ],
    },
    providers: {
      title: 'Services météo',
      paragraphs: [
        'Notre serveur transmet les coordonnées arrondies à Open-Meteo ou, à défaut, à MET Norway. Pour les alertes, il les transmet au National Weather Service si le lieu est aux États-Unis ou tout près, et à Environnement et Changement climatique Canada s’il est au Canada ou tout près.',
        'Ils voient l’adresse de notre serveur, jamais la vôtre. Ils peuvent consigner les coordonnées\u00a0: jusqu’à 90 jours pour Open-Meteo.',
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
        'La carte est tracée d’après un contour fourni avec l’application. Aucune tuile n’est demandée à quiconque.',
    },
    location: {
      title: 'Votre position',
      paragraphs: [
        'Elle n’est demandée que si vous touchez un bouton de localisation, jamais en arrière-plan. Le service de localisation de votre système la détermine, et peut envoyer à son fabricant, comme Apple ou Google, des données sur les réseaux Wi-Fi et mobiles voisins.',
        'La position devient alors un lieu comme un autre\u00a0: notre serveur ne la reçoit qu’arrondie.',
      ],
    },
    widget: {
      title: 'Widget',
      refresh:
        'Sur un téléphone, l’application demande à notre serveur la météo du lieu du widget environ toutes les 30 minutes, si le système le permet, même quand elle est fermée. Cette requête porte les coordonnées arrondies et précise qu’elle est faite en arrière-plan.',
      android:
        'Sur Android, le widget est une image que les autres applications du téléphone peuvent lire, avec le nom du lieu et sa météo.',
    },
  },
});
