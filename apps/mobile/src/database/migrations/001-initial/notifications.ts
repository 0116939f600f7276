export const NOTIFICATION_TABLES = ``;
