const known = new WeakMap<object, Buffer>();

/** Calls that shared a read share its bytes too. Bytes are taken to be JSON already. */
export function toJson(answer: object): Buffer {
  if (Buffer.isBuffer(answer)) return answer;
  let json = known.get(answer);
  if (!json) known.set(answer, (json = Buffer.from(JSON.stringify(answer))));
  return json;
}
