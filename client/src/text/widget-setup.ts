import { catalogue } from './catalogue';

export const widgetSetupText = catalogue({
  en: {
    title: 'Widgets',
    small: 'Small widget',
    medium: 'Medium widget',
    preview: 'Live preview',
    sizes: 'Small shows now. Medium adds the next six hours.',
    source: 'Widget source',
    lastViewed: 'Last viewed place',
    noneViewed: 'None yet',
    saveHint: 'Save a place with the star to keep the widget on it.',
    howToAdd: 'How to add a widget',
    steps: {
      ios: [
        'Touch and hold an empty part of the Home Screen.',
        'Tap Edit, then Add Widget. On older iPhones, tap +.',
        'Choose Wind Chill, pick a size and tap Add Widget.',
        'For the Lock Screen, touch and hold it, then tap Customize.',
      ],
      android: [
        'Touch and hold an empty part of the home screen.',
        'Tap Widgets and find Wind Chill.',
        'Drag the small or the medium one into place.',
      ],
    },
    refresh: {
      ios: 'iOS decides when the app may fetch, sometimes only overnight. In between, the widget moves through the forecast hour by hour and says how old it is.',
      android:
        'The widget refreshes about every 30 minutes. Battery saving can delay that, so check the time that it shows.',
    },
    phoneOnly: 'Widgets come with the phone app, for iPhone and Android. A browser can only preview them.',
  },
  fr: {
    title: 'Widgets',
    small: 'Petit widget',
    medium: 'Widget moyen',
    preview: 'Aperçu en direct',
    sizes: 'Le petit montre l’heure en cours. Le moyen ajoute les six suivantes.',
    source: 'Lieu du widget',
    lastViewed: 'Dernier lieu consulté',
    noneViewed: 'Aucun pour l’instant',
    saveHint: 'Ajoutez un lieu aux favoris avec l’étoile pour y fixer le widget.',
    howToAdd: 'Ajouter un widget',
    steps: {
      ios: [
        'Maintenez le doigt sur une zone vide de l’écran d’accueil.',
        'Touchez Modifier, puis Ajouter un widget. Sur un iPhone plus ancien, touchez +.',
        'Choisissez Wind Chill et une taille, puis touchez Ajouter le widget.',
        'Pour l’écran verrouillé, maintenez-y le doigt, puis touchez Personnaliser.',
      ],
      android: [
        'Maintenez le doigt sur une zone vide de l’écran d’accueil.',
        'Touchez Widgets et cherchez Wind Chill.',
        'Faites glisser le petit ou le moyen à l’endroit voulu.',
      ],
    },
    refresh: {
      ios: 'iOS décide quand l’application peut s’actualiser, parfois seulement la nuit. Entre-temps, le widget suit la prévision d’heure en heure et en indique l’âge.',
      android:
        'Le widget s’actualise environ toutes les 30 minutes. L’économiseur de batterie peut le retarder\u00a0: vérifiez l’heure qu’il affiche.',
    },
    phoneOnly:
      'Les widgets sont offerts avec l’application pour iPhone et Android. Un navigateur n’en montre que l’aperçu.',
  },
});
