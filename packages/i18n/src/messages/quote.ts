import type { Messages } from "../language";

export const quote = {} satisfies Messages;
