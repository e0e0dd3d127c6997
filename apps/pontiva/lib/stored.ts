/**
 * What the device stored as JSON. A value that is damaged counts as absent, so that it blocks nothing
 * else. `isWhole` may reach into fields that turn out to be missing.
 */
export function parseStored<Value>(
  json: string | null,
  isWhole: (value: Value) => boolean = () => true,
): Value | null {
  try {
    const value = JSON.parse(json ?? '') as Value;
    return isWhole(value) ? value : null;
  } catch {
    return null;
  }
}
