import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from './shareFile';

test('the share sheet gets a file that holds the text, and the file before it is removed', async () => {
  await shareFile({ name: 'first.json', mediaType: 'application/json', text: '{}' });
  await shareFile({ name: 'run.gpx', mediaType: 'application/gpx+xml', text: '<gpx>é🏃</gpx>' });
  const [[firstUri], [uri, options]] = jest.mocked(shareAsync).mock.calls;
  expect(uri).toMatch(/^file:.*\/run\.gpx$/);
  expect(options).toEqual({ mimeType: 'application/gpx+xml' });
  expect(await new File(uri).text()).toBe('<gpx>é🏃</gpx>');
  expect(new File(firstUri).exists).toBe(false);
});
