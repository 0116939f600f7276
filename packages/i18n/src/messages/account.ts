import type { Messages } from "../language";

export const account = {} satisfies Messages;
