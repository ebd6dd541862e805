/** Splits the rows of an insert: a statement binds at most 32,766 values. */
export function* inChunks<Row>(rows: Row[], size = 500): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += size) {
    yield rows.slice(start, start + size);
  }
}
