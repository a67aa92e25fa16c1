// AsyncStorage with Android's limits: 2 MB a row, 6 MB in all. A call that passes one changes nothing.
const ROW_BYTES = 2 * 1024 * 1024;
const TOTAL_BYTES = 6 * 1024 * 1024;
let capacity = TOTAL_BYTES;

export const rows = new Map();
const sizes = new Map();

export const storedBytes = (prefix = '') =>
  [...rows.keys()]
    .filter((key) => key.startsWith(prefix))
    .reduce((sum, key) => sum + (sizes.get(key) ?? 0), 0);

/** Leaves no room beyond what is stored now. */
export const fillStorage = () => void (capacity = storedBytes());
export const freeStorage = () => void (capacity = TOTAL_BYTES);

async function multiSet(pairs) {
  const sized = pairs.map(([key, value]) => [key, value, Buffer.byteLength(key + value)]);
  if (sized.some(([, , size]) => size > ROW_BYTES)) throw new Error('Row too big to fit into CursorWindow');
  const growth = sized.reduce(
    (sum, [key, , size]) => sum + size - (rows.has(key) ? (sizes.get(key) ?? 0) : 0),
    0,
  );
  if (storedBytes() + growth > capacity) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  for (const [key, value, size] of sized) {
    rows.set(key, value);
    sizes.set(key, size);
  }
}

export default {
  getItem: async (key) => rows.get(key) ?? null,
  setItem: (key, value) => multiSet([[key, value]]),
  removeItem: async (key) => void rows.delete(key),
  getAllKeys: async () => [...rows.keys()],
  multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
  multiSet,
  multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  clear: async () => rows.clear(),
};
