/** Each in its own language, so that whoever cannot read the current one finds theirs. */
export const languageNames = { en: 'English', fr: 'Français' };

export const en = {
  units: 'Units',
  display: 'Display',
  clock: 'Clock',
  clocks: { '24h': '24-hour', '12h': '12-hour' },
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', ...languageNames },
  widget: 'Widget',
  lastViewed: 'Last viewed place',
  pages: {
    method: 'Method',
    exposure: 'Exposure guide',
    attribution: 'Data attribution',
    privacy: 'Privacy',
    sources: 'Official sources',
  },
  detached:
    'Your stored data could not be read, so it cannot be changed or deleted. These settings last until you close the app.',
  clearCache: {
    name: 'Clear cache',
    question: 'Clear the cache?',
    consequence:
      'This removes every forecast and alert stored on this device, so none will show offline until it is fetched again. Saved places and settings stay.',
    confirm: 'Clear',
    done: 'Cache cleared',
  },
  deleteAll: {
    name: 'Delete all saved places',
    question: 'Delete all saved places?',
    consequence:
      'This also clears the last viewed place, the cache and the widget, forgets recent places, and turns notifications off. Your routines stay, and follow the place you view. It cannot be undone.',
    confirm: 'Delete all',
    done: 'All saved places deleted',
  },
};
