import {oneAtATime} from './oneAtATime';
import {settings} from './settings';
import type {FloorImages} from './types';

const inTurn = oneAtATime();
const objectUrls = new Map<string, string>();

const openCache = () => window.caches.open('floors');

async function keepOnly(imageUrls: string[]) {
  const cache = await openCache();
  const kept = (await cache.keys()).map(({url}) => new URL(url).pathname);
  await Promise.all(
    imageUrls.filter(url => !kept.includes(url)).map(url => cache.add(url)),
  );
  await Promise.all(
    kept.filter(url => !imageUrls.includes(url)).map(url => cache.delete(url)),
  );
}

export const floorImages: FloorImages = {
  keep: imageUrls => inTurn(() => keepOnly(imageUrls)),

  async source(imageUrl) {
    if (!objectUrls.has(imageUrl)) {
      const copy = await (await openCache()).match(imageUrl);
      if (copy) {
        objectUrls.set(imageUrl, URL.createObjectURL(await copy.blob()));
      }
    }
    return {uri: objectUrls.get(imageUrl) ?? settings.apiUrl + imageUrl};
  },
};
