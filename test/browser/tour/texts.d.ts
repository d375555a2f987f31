// The catalogues that the tour reads. With their types, a renamed message fails `npm run check`.
export * from '../../../client/src/i18n/catalogues/backup';
export * from '../../../client/src/i18n/catalogues/calculator';
export * from '../../../client/src/i18n/catalogues/common';
export * from '../../../client/src/i18n/catalogues/day';
export * from '../../../client/src/i18n/catalogues/guidance';
export * from '../../../client/src/i18n/catalogues/height';
export * from '../../../client/src/i18n/catalogues/map';
export * from '../../../client/src/i18n/catalogues/measured';
export * from '../../../client/src/i18n/catalogues/place';
export * from '../../../client/src/i18n/catalogues/plan';
export * from '../../../client/src/i18n/catalogues/plan-forms';
export * from '../../../client/src/i18n/catalogues/saved';
export * from '../../../client/src/i18n/catalogues/search';
export * from '../../../client/src/i18n/catalogues/settings';
export * from '../../../client/src/i18n/catalogues/shell';
export * from '../../../client/src/i18n/catalogues/weather';
export * from '../../../client/src/i18n/catalogues/notify';
