/** The order is also the tie-break when a pool is split. */
export const HOUSE_IDS = ['orphan', 'water', 'nature', 'sick'] as const;
export type HouseId = (typeof HOUSE_IDS)[number];

export function perHouse<T>(valueOf: (houseId: HouseId) => T): Record<HouseId, T> {
  return {
    orphan: valueOf('orphan'),
    water: valueOf('water'),
    nature: valueOf('nature'),
    sick: valueOf('sick'),
  };
}

/** For English-only surfaces (back office, downloads, commands). The app translates its own. */
export const HOUSE_NAMES: Record<HouseId, string> = {
  orphan: 'Orphan House',
  water: 'Water House',
  nature: 'Nature House',
  sick: 'Care House',
};

const HOUSE_CHANGE_WAIT_MS = 168 * 3_600_000;

/** When the next change is allowed, or null if it is allowed now. */
export function houseChangeBlockedUntil(changedAtMs: number | null, nowMs: number): number | null {
  if (changedAtMs === null) return null;
  const allowedAtMs = changedAtMs + HOUSE_CHANGE_WAIT_MS;
  return allowedAtMs > nowMs ? allowedAtMs : null;
}
