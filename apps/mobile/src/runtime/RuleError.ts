/** A local edit breaks a rule of the domain. Like the code of an ApiError, `code` selects the user's message. */
export class RuleError extends Error {
  override readonly name = "RuleError";
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}
