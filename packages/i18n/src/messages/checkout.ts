import type { Messages } from "../language";

export const checkout = {} satisfies Messages;
