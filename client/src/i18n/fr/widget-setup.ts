import type { en } from '../en/widget-setup';

export const fr: typeof en = {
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
};
