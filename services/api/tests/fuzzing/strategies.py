"""Hypothesis strategies that follow a JSON schema, and the mutation of their results with malformed values."""

from hypothesis import strategies as st

MALFORMED_VALUES = st.sampled_from(
    [
        *[None, True, [], {}, [[]], {"a": None}],
        *[-1, 0, 0.5, 2**31, 2**63, 10**30, -(10**30), 1e308, float("nan"), float("inf")],
        *["", " ", "\x00", "a\x00b", "\ud800", "💡", "x" * 5000, "\r\nX-Header: 1", "' OR 1=1 --", "%", "%zz", "\\"],
        *["{0}", "{{ 1 }}", "../..", "NaN", "1e999", "-0.01", "9" * 40, "²", "0000-00-00", "9999-12-31", "0001-01-01"],
        *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-08T10:00:00"],
    ]
)


def draw_mutations(data, container):
    """Yield one copy of container per nested value, with only that value malformed.

    With several malformed values, the rejection of one would hide how the route handles the others.
    """
    if not isinstance(container, dict | list):
        return
    for key in container if isinstance(container, dict) else range(len(container)):
        for replacement in [data.draw(MALFORMED_VALUES, label=str(key)), *draw_mutations(data, container[key])]:
            mutation = container.copy()
            mutation[key] = replacement
            yield mutation


class SchemaStrategies:
    def __init__(self, component_schemas, known_values):
        """known_values maps a property name, or "uuid", to values that the server accepts."""
        self.component_schemas = component_schemas
        self.known_values = known_values

    def create_strategy(self, schema, name=None):
        if name in self.known_values:
            return st.sampled_from(self.known_values[name])
        if "$ref" in schema:
            return self.create_strategy(self.component_schemas[schema["$ref"].split("/")[-1]])
        if alternatives := schema.get("anyOf") or schema.get("oneOf"):
            return st.one_of([self.create_strategy(alternative) for alternative in alternatives])
        if "const" in schema or "enum" in schema:
            return st.sampled_from(schema.get("enum") or [schema["const"]])

        match schema.get("type"):
            case "object":
                return self.create_object_strategy(schema)
            case "array":
                return st.lists(self.create_strategy(schema["items"]), min_size=1, max_size=2)
            case "string":
                return self.create_string_strategy(schema)
            case "integer" | "number":
                return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", 2**64)))
            case "boolean":
                return st.booleans()
        return st.none()

    def create_object_strategy(self, schema):
        properties = {name: self.create_strategy(item, name) for name, item in schema.get("properties", {}).items()}
        # A page with an optional token rejects every request that has none.
        required_names = [name for name in properties if name in schema.get("required", []) or name == "token"]
        required = {name: properties.pop(name) for name in required_names}
        return st.fixed_dictionaries(required, optional=properties)

    def create_string_strategy(self, schema):
        match schema.get("format"):
            case "uuid":
                return st.uuids().map(str) | st.sampled_from(self.known_values["uuid"])
            case "date":
                return st.dates().map(str)
            case "date-time":
                return st.datetimes().map(lambda value: f"{value.isoformat()}Z")
        if "examples" in schema:
            return st.sampled_from(schema["examples"])
        return st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))
