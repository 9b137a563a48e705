/** Well within both databases' limits on parameters, and small enough to prepare quickly. */
const CHUNK = 200;

/** Runs a query once for each stretch of a long list, and joins the rows. */
export async function inChunks<Item, Row>(
  items: readonly Item[],
  query: (chunk: Item[]) => { execute(): Promise<Row[]> },
): Promise<Row[]> {
  const rows: Row[][] = [];
  for (let start = 0; start < items.length; start += CHUNK) {
    rows.push(await query(items.slice(start, start + CHUNK)).execute());
  }
  return rows.flat();
}
