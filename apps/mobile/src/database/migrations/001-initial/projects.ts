export const PROJECT_TABLES = ``;
