export const MAX_QUANTITY = 9999;
/** Per cart, order and project. */
export const MAX_LINE_COUNT = 2000;
