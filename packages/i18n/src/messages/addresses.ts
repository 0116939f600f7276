import type { Messages } from "../language";

export const addresses = {} satisfies Messages;
