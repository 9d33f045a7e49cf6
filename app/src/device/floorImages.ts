import {Directory, File, Paths} from 'expo-file-system';
import {Image} from 'react-native';
import {bundledImage} from './bundledEvent';
import {oneAtATime} from './oneAtATime';
import {settings} from './settings';
import type {FloorImages} from './types';

const inTurn = oneAtATime();

// Not in the cache folder, which the system empties when it likes.
const folder = () => new Directory(Paths.document, 'floors');
const copyOf = (imageUrl: string) =>
  new File(folder(), Paths.basename(imageUrl));

async function download(imageUrl: string) {
  const copy = copyOf(imageUrl);
  // Neither half a download nor a captive portal's page may pass for the image.
  const draft = new File(folder(), `draft-${copy.name}`);
  await File.downloadFileAsync(settings.apiUrl + imageUrl, draft, {
    idempotent: true,
  });
  if (!(await Image.getSize(draft.uri)).width) {
    throw new Error(`${imageUrl} is not an image`);
  }
  await draft.move(copy);
}

async function keepOnly(imageUrls: string[]) {
  folder().create({idempotent: true});
  const downloads = [...new Set(imageUrls)]
    .filter(url => !copyOf(url).exists && !bundledImage(url))
    .map(download);
  await Promise.all(downloads).finally(() => Promise.allSettled(downloads));
  const names = imageUrls.map(url => copyOf(url).name);
  folder()
    .list()
    .filter(file => !names.includes(file.name))
    .forEach(file => file.delete());
}

export const floorImages: FloorImages = {
  keep: imageUrls => inTurn(() => keepOnly(imageUrls)),

  async source(imageUrl) {
    const copy = copyOf(imageUrl);
    return copy.exists
      ? {uri: copy.uri}
      : (bundledImage(imageUrl) ?? {uri: settings.apiUrl + imageUrl});
  },
};
