export const en = {
  shareReading: 'Share this reading',
  copied: 'Copied to the clipboard',
  failed: 'Could not share or copy this',
  zone: (zone: string) => `Time zone: ${zone}`,
  dataFrom: (time: string) => `Data from ${time}`,
};
