import type { Messages } from "../language";

export const scanner = {} satisfies Messages;
