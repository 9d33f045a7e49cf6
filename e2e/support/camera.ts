import {writeFile} from 'node:fs/promises';
import {toBuffer} from 'qrcode';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes a one-frame grey video of a picture, or of some text's QR. */
export async function writeCameraFile(file: string, subject: Buffer | string) {
  const picture =
    typeof subject === 'string' ? await toBuffer(subject, {scale: 8}) : subject;
  const luma = await sharp(picture)
    .resize(WIDTH, HEIGHT, {fit: 'contain', background: 'grey'})
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  await writeFile(file, [
    `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`,
    luma,
    Buffer.alloc(luma.length / 2, 128),
  ]);
}
