// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The tables are untyped, and every workspace compiles this file.
/// <reference path="./opencc.d.ts" />
import hongKong from 'opencc-js/dict/HKVariants';
import japan from 'opencc-js/dict/JPShinjitaiCharactersRev';
import simplified from 'opencc-js/dict/TSCharacters';
import taiwan from 'opencc-js/dict/TWVariants';
import {eachInSlices, prepare, type Sliced} from '../warming';

// OpenCC's converters would also bring its phrase tables, which weigh a
// megabyte and convert half a name differently from the whole.
const TABLES = [simplified, taiwan, hongKong, japan];

function lastLinked(links: Map<string, string>, form: string): string {
  const next = links.get(form);
  return next ? lastLinked(links, next) : form;
}

/** Links all the forms of each character, so that every one leads to the same. */
function* linkForms(): Sliced<Map<string, string>> {
  const links = new Map<string, string>();
  yield* eachInSlices(TABLES.join('|').split('|'), 600, entry => {
    const forms = entry.split(' ').map(form => lastLinked(links, form));
    const common = forms.pop()!;
    forms.forEach(form => form !== common && links.set(form, common));
  });
  return links;
}

export const hanForms = prepare(linkForms());

/** One character for all of its Simplified, Traditional and Japanese forms. */
export const commonHanForm = (character: string): string =>
  lastLinked(hanForms.get(), character);
