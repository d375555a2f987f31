// Apart from the chart, so that a screen can keep its room while the chart's code is still loading.
export const PLOT_HEIGHT = 128;
export const CHART_HEIGHT = PLOT_HEIGHT + 22;
export const AXIS_WIDTH = 32;
/** Labels inside the chart grow only this much with large text. Its readout grows fully. */
export const LABEL_SCALE = 1.2;
