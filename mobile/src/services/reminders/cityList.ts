import { createCitySearch } from '@charity/rules/prayer/citySearch';

/** The list is over a megabyte, so it is a chunk of its own and is read when the picker opens. */
export async function loadCitySearch() {
  return createCitySearch((await import('../../data/cities.json')).default);
}
