import type { Messages } from "../language";

export const dashboard = {} satisfies Messages;
