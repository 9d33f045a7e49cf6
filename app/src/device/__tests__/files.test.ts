import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Image} from 'react-native';
import {bundledCatalogue} from '../bundledEvent';
import {floorImages} from '../floorImages';
import {settings} from '../settings';
import {forgetSharedFiles, shareFile} from '../shareFile';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));
jest.mock(
  '../../../bundled-event',
  () => ({
    catalogue: () => ({version: 'v1'}),
    images: {'/media/built-in.png': 7},
  }),
  {virtual: true},
);

const [A, B] = ['/media/a.png', '/media/b.png'];
const onServer = path => ({uri: settings.apiUrl + path});
const stored = () =>
  new Directory(Paths.document, 'floors').list().map(file => file.name);

describe('floor images', () => {
  const getSize = jest
    .spyOn(Image, 'getSize')
    .mockResolvedValue({width: 800, height: 600});
  const download = jest.spyOn(File, 'downloadFileAsync');
  beforeEach(() => floorImages.keep([]));

  test('come from the server until they are kept, and are fetched once', async () => {
    expect(await floorImages.source(A)).toEqual(onServer(A));
    await Promise.all([floorImages.keep([A, A]), floorImages.keep([A])]);
    expect((await floorImages.source(A)).uri).toMatch(
      /^file:.*\/floors\/a\.png$/,
    );
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('in the bundle need no download', async () => {
    await floorImages.keep(['/media/built-in.png']);
    expect(await floorImages.source('/media/built-in.png')).toBe(7);
    expect(bundledCatalogue()).toEqual({version: 'v1'});
    expect(download).not.toHaveBeenCalled();
  });

  test('are dropped only once their successors have arrived', async () => {
    await floorImages.keep([A]);
    download.mockRejectedValueOnce(new Error('Offline'));
    await expect(floorImages.keep([B])).rejects.toThrow('Offline');
    expect(stored()).toEqual(['a.png']);
    await floorImages.keep([B]);
    expect(stored()).toEqual(['b.png']);
  });

  test("are not mistaken for a captive portal's page", async () => {
    getSize.mockResolvedValueOnce({width: 0, height: 0});
    await expect(floorImages.keep([A])).rejects.toThrow('not an image');
    expect(await floorImages.source(A)).toEqual(onServer(A));
  });
});

test('a shared export holds the newest text, until it is forgotten', async () => {
  forgetSharedFiles();
  await shareFile('me.json', '{"name":"An older and longer name"}');
  await shareFile('me.json', '{"name":"มะลิ"}');
  const file = new File(shareAsync.mock.lastCall[0]);
  expect(await file.text()).toBe('{"name":"มะลิ"}');
  forgetSharedFiles();
  expect(file.exists).toBe(false);
});
