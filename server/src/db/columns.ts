import {randomUUID} from 'node:crypto';

// Both engines store flags as integers and JSON as text, so a query means the same on each.

export type Flag = 0 | 1;
export const toFlag = (on: boolean): Flag => (on ? 1 : 0);

declare const content: unique symbol;
export type Json<Value> = string & {[content]: Value};

export const toJson = <Value>(value: Value) =>
  JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value;

/** A version 7 UUID, made from Node's pooled randomness. Rows written together then share an index page. */
export function risingId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
