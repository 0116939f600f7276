import { ANALYTICS_TABLES } from "./analytics";
import { CATALOG_TABLES } from "./catalog";
import { CORE_TABLES } from "./core";
import { NOTIFICATION_TABLES } from "./notifications";
import { ORDERING_TABLES } from "./ordering";
import { PROJECT_TABLES } from "./projects";
import { SCANNER_TABLES } from "./scanner";

export const INITIAL_SCHEMA = [
  CORE_TABLES,
  ANALYTICS_TABLES,
  CATALOG_TABLES,
  NOTIFICATION_TABLES,
  ORDERING_TABLES,
  PROJECT_TABLES,
  SCANNER_TABLES,
].join("\n");
