// The one lazy chunk. Metro loads up front whatever two chunks share, so a chunk per screen would save little.
export { CalculatorScreen } from './features/calculator/calculator-screen';
export { SearchScreen } from './features/search/search-screen';
export { HourlyChart } from './ui/chart/hourly-chart';
