export const en = {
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
};
