import type { SqlValue } from "../../../platform/sql/SqlDatabase";

export interface SqlFragment {
  text: string;
  parameters: SqlValue[];
}

/** A template tag that binds each interpolated value as a parameter and inlines each interpolated fragment. */
export function buildSql(texts: readonly string[], ...values: (SqlValue | SqlFragment)[]): SqlFragment {
  const fragments = values.map((value) =>
    typeof value === "object" && value !== null ? value : { text: "?", parameters: [value] },
  );
  return {
    text: texts.map((text, index) => text + (fragments[index]?.text ?? "")).join(""),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

/** Joins fragments with operator. Without fragments, it returns the operator's identity element. */
export function joinSql(fragments: SqlFragment[], operator: "AND" | "+"): SqlFragment {
  return {
    text: fragments.map(({ text }) => `(${text})`).join(` ${operator} `) || (operator === "AND" ? "true" : "0"),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}
