// Both engines store flags as integers and JSON as text, so a query means the same on each.

export type Flag = 0 | 1;
export const toFlag = (on: boolean): Flag => (on ? 1 : 0);

declare const content: unique symbol;
export type Json<Value> = string & {[content]: Value};

export const toJson = <Value>(value: Value) =>
  JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value;
