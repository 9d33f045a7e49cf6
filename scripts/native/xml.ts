import {readFileSync} from 'node:fs';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';

/** Every element of a file, in order. */
export function readXml(file: string) {
  try {
    const document = new DOMParser({
      onError: onWarningStopParsing,
    }).parseFromString(readFileSync(file, 'utf8'), 'text/xml');
    return [...document.getElementsByTagName('*')].map(element => ({
      tag: element.tagName,
      text: element.textContent ?? '',
      attributes: Object.fromEntries(
        [...element.attributes].map(({name, value}) => [name, value]),
      ),
    }));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`);
  }
}
