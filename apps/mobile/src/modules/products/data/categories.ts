import type { SqlReader } from "../../../platform/sql/SqlDatabase";

interface CategoryRow {
  id: string;
  parentId: string | null;
  nameDe: string;
  nameEn: string;
}

export interface Category extends CategoryRow {
  /** From the root down to this category itself. */
  path: CategoryRow[];
}

/** Returns the category tree in depth-first order. */
export async function readCategories(reader: SqlReader): Promise<Category[]> {
  const rows = await reader.selectRows<CategoryRow>(
    "SELECT id, parent_id AS parentId, name_de AS nameDe, name_en AS nameEn FROM categories ORDER BY sort, name_de",
  );

  function listDescendants(parentId: string | null, parentPath: CategoryRow[]): Category[] {
    return rows
      .filter((row) => row.parentId === parentId)
      .flatMap((row) => {
        const path = [...parentPath, row];
        return [{ ...row, path }, ...listDescendants(row.id, path)];
      });
  }
  return listDescendants(null, []);
}
