class InputError(Exception):
    """A file or a value cannot be imported. The message imports.error_<code> names the cause."""

    def __init__(self, code: str, *, row: int | None = None, column: str | None = None, **parameters: object) -> None:
        super().__init__(f"{code}: {parameters}")
        self.code = code
        self.row = row
        self.column = column
        self.parameters = parameters
