import {LOCALES, type Locale} from '@companion/core';
import {maxBy, sortBy} from 'lodash-es';
import {LIMITS} from '../limits';
import type {Columns} from './columns';
import type {Cell} from './grid';
import {letters, trimmed} from './text';

/** A header cell that names one of the table's columns. */
interface Heading {
  index: number;
  name: string;
  language?: Locale;
  /** As the docs spell it. */
  label: string;
}

export interface Header {
  rowIndex: number;
  width: number;
  /** In the table's own order, whatever the file's. */
  headings: Heading[];
  unknown: string[];
}

const comparable = (label: string) =>
  letters(label)
    .replace('meters', 'metres')
    .replace(/zhcn$/, 'zhhans')
    .replace(/zhtw$/, 'zhhant')
    .replace(/jp$/, 'ja');

/** Returns the way to find a table's header: the first of the top rows that names most of its columns. */
export function headerFinder(columns: Columns) {
  const known = new Map(
    Object.entries(columns)
      .flatMap(([name, {perLanguage}]) => [
        {name, label: name},
        ...(perLanguage ? LOCALES : []).map(language => ({
          name,
          language,
          label: `${name}_${language}`,
        })),
      ])
      .map((heading, rank) => [comparable(heading.label), {...heading, rank}]),
  );

  function asHeader(cells: Cell[], rowIndex: number): Header {
    const labels = cells.map(cell => trimmed(String(cell)));
    const headings = labels.flatMap((label, index) => {
      const heading = known.get(comparable(label));
      return heading ? {...heading, index} : [];
    });
    return {
      rowIndex,
      width: cells.length,
      headings: sortBy(headings, 'rank'),
      unknown: labels.filter(label => label && !known.has(comparable(label))),
    };
  }

  return (rows: Cell[][]) =>
    maxBy(
      rows.slice(0, LIMITS.headerRow).map(asHeader),
      header => header.headings.length || undefined,
    );
}
