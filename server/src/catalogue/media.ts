import {join} from 'node:path';

export const MEDIA_PATH = '/media/';

/** Its files are named after their content, so they never change and may be cached for good. */
export const mediaDir = (dataDir: string) => join(dataDir, 'media');

export const mediaUrl = (file: string) => MEDIA_PATH + file;
