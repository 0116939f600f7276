import type { Messages } from "../language";

export const catalog = {} satisfies Messages;
