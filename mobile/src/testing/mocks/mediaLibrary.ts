// The root entry's `saveToLibraryAsync` always throws on a phone, so it is left out here too.
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const Asset = { create: jest.fn(async () => ({ id: 'asset' })) };
