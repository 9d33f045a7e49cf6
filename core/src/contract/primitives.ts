import {z} from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime();
export const countSchema = z.int().min(0).max(1_000_000_000);

/** Rises with every change. A client keeps whichever copy has the higher one. */
export const versionSchema = countSchema;

/** Baht as an exact decimal, such as `1100` or `1100.5`. */
export const moneySchema = z.string().regex(/^\d{1,12}(\.\d{1,2})?$/);

/** Scanned or typed text on one line. */
export const lineSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u);

export const idParams = z.object({id: idSchema});
export const doneSchema = z.object({ok: z.literal(true)});
