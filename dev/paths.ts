import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "..");
export const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, ".cache");
export const PYTHON_PATH = path.join(REPOSITORY_DIRECTORY, "services/api/.venv/bin/python");
