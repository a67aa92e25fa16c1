// Mapbox's web library is licensed apart and would double the first load, so the web build draws outlines.
export const HAS_STREET_MAP = false;

export function StreetMap() {
  return null;
}
