/** Only a browser has a place for a page's title. */
export function usePageTitle(_title: string): void {}
