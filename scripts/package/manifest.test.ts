import { expect, test } from 'vitest';
import backend from '../../backend/package.json';
import root from '../../package.json';

test('the installed command has the version and the libraries that the backend is tested with', () => {
  expect(backend).toMatchObject({ version: root.version, dependencies: root.dependencies });
});
