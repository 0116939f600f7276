import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "..");
export const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, ".cache");
export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, "services/api/.venv/bin/python");
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "apps/mobile");
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/preview");
