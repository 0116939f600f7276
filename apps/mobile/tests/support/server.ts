import { DevApi } from "../../../../dev/testing/DevApi";

/** The seeded server that all tests share. A test that changes the catalog starts a temporary server of its own. */
export const server = new DevApi(process.env.TEST_API_URL);
