export const SCANNER_TABLES = ``;
