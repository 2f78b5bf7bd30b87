/** The side of the square in which `CYPRESS_PATH` is drawn, margins included. */
export const CYPRESS_VIEW_BOX_SIZE = 100;

/** The app's mark as SVG path data, to be filled. */
export const CYPRESS_PATH =
  'M50 12C56 23 63.5 42 63.5 58C63.5 69 59 76.5 52 77.8V86a2 2 0 0 1-4 0V77.8C41 76.5 36.5 69 36.5 58C36.5 42 44 23 50 12Z';
