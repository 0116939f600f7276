import type { Messages } from "../language";

export const onboarding = {} satisfies Messages;
