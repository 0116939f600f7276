// WebKit, which prints on iOS, repeats no table header and has no page counters, so the quote is paginated here.
import type { Markup } from "./markup";

/** Wider than the average character of IBM Plex, so that an estimated height is rather too large than too small. */
const CHARACTER_WIDTH_EM = 0.64;

/** Markup that is never split across pages, with its greatest expected height in CSS pixels. */
export interface Block {
  markup: Markup;
  height: number;
}

export interface RowGroup {
  blocks: Block[];
  /** Precedes the blocks when they start a page. */
  continuation: Block[];
}

export function estimateLineCount(lines: string[], width: number, fontSize: number): number {
  const lineLength = Math.floor(width / (fontSize * CHARACTER_WIDTH_EM));
  return lines.reduce((count, line) => count + Math.ceil(line.length / lineLength), 0);
}

function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

/** Returns the blocks of each page. The blocks of one group stay together. */
export function paginateRows(groups: RowGroup[], heights: { firstPage: number; laterPages: number }): Block[][] {
  let page: Block[] = [];
  const pages = [page];
  for (const { blocks, continuation } of groups) {
    const maxHeight = pages.length === 1 ? heights.firstPage : heights.laterPages;
    if (sumHeights(page) + sumHeights(blocks) > maxHeight) {
      page = [...continuation];
      pages.push(page);
    }
    page.push(...blocks);
  }
  return pages;
}
