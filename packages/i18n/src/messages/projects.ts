import type { Messages } from "../language";

export const projects = {} satisfies Messages;
