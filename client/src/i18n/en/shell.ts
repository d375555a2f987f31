export const en = {
  elsewhere: {
    title: 'Open in another tab',
    body: 'Your places are still stored. Only one tab can use them at a time. If the other tab does not let go, close it.',
    retry: 'Use here',
  },
  unreadable: {
    title: 'Your stored data could not be read',
    body: 'Saved places and settings have been left untouched. Storage may be full, damaged, or blocked as in some private windows.',
    retry: 'Try again',
  },
  goOnWithout: 'Continue without stored data',
  startOver: {
    name: 'Start over',
    question: 'Erase everything and start over?',
    consequence:
      'This erases the saved places, routines, limits and settings on this device. It cannot be undone. If you have a backup, you can then import it in Settings.',
    confirm: 'Erase and start over',
    failed: 'Storage still does not work. It may be full, or blocked for this app.',
  },
  notFound: { title: 'Page not found', body: 'This link does not lead anywhere in the app.' },
  crashed: {
    title: 'Something went wrong',
    body: 'This screen could not be drawn. Your places are still stored.',
  },
  clearAndRetry: 'Clear forecasts and retry',
  notLoaded: 'This part of the app could not be loaded. Check your connection.',
};
