// The lazy chunk. Metro loads up front whatever two chunks share, so a chunk per screen would save little.
export { CalculatorScreen } from './features/calculator/calculator-screen';
export { MapScreen } from './features/map/map-screen';
export { DayScreen } from './features/day/day-screen';
export { PlanScreen } from './features/plan/plan-screen';
export { ShareReading } from './weather/share/share-button';
export { SavedScreen } from './features/saved/saved-screen';
export { SettingsPageScreen } from './features/settings/page-screen';
export { SettingsScreen } from './features/settings/settings-screen';
export { WidgetScreen } from './features/widget/widget-screen';
export { HourlyChart } from './weather/chart/hourly-chart';
