import type { Messages } from "../language";

export const notifications = {} satisfies Messages;
