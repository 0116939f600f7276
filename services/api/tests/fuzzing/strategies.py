"""Hypothesis strategies that follow a JSON schema, with some values replaced by malformed ones."""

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


def mix_in_malformed_values(valid_values):
    """Most values stay valid, so that a request often passes validation and reaches the database."""
    return st.integers(0, 6).flatmap(lambda index: MALFORMED_VALUES if index == 6 else valid_values)


class SchemaStrategies:
    def __init__(self, component_schemas, known_values):
        """known_values maps a property name, or "uuid", to values that exist in the database."""
        self.component_schemas = component_schemas
        self.known_values = known_values

    def create_strategy(self, schema, name=None):
        if name in self.known_values:
            return mix_in_malformed_values(st.sampled_from(self.known_values[name]))
        return mix_in_malformed_values(self.create_valid_strategy(schema))

    def create_valid_strategy(self, schema):
        if "$ref" in schema:
            return self.create_valid_strategy(self.component_schemas[schema["$ref"].split("/")[-1]])
        if alternatives := schema.get("anyOf") or schema.get("oneOf"):
            return st.one_of([self.create_valid_strategy(alternative) for alternative in alternatives])
        if "const" in schema or "enum" in schema:
            return st.sampled_from(schema.get("enum") or [schema["const"]])

        match schema.get("type"):
            case "object":
                return self.create_object_strategy(schema)
            case "array":
                return st.lists(self.create_strategy(schema["items"]), min_size=schema.get("minItems", 0), max_size=2)
            case "string":
                return self.create_string_strategy(schema)
            case "integer" | "number":
                return st.integers(int(schema.get("minimum", 0)), int(schema.get("maximum", 2**64)))
            case "boolean":
                return st.booleans()
        return st.none()

    def create_object_strategy(self, schema):
        properties = {name: self.create_strategy(item, name) for name, item in schema.get("properties", {}).items()}
        required = {name: properties.pop(name) for name in schema.get("required", [])}
        return st.fixed_dictionaries(required, optional=properties)

    def create_string_strategy(self, schema):
        match schema.get("format"):
            case "uuid":
                return st.sampled_from(self.known_values["uuid"]) | st.uuids().map(str)
            case "date":
                return st.dates().map(str)
            case "date-time":
                return st.datetimes().map(lambda value: f"{value.isoformat()}Z")
        if "examples" in schema:
            return st.sampled_from(schema["examples"])
        return st.text(min_size=schema.get("minLength", 0), max_size=schema.get("maxLength"))
