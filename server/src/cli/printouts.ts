import {existsSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {counted} from '../import/findings';
import {
  describeResult,
  readResults,
  resultsWorkbook,
} from '../organiser/auctionResults';
import {makeSheets} from '../organiser/sheets';
import {withEvent} from '../organiser/storage';
import {readStorage} from '../settings';
import {UsageError} from '../usageError';

/** These files hold bidders' emails and checkpoints' secrets. */
const PRIVATE = {mode: 0o600};

export async function auctionResults({out}: {out?: string}) {
  if (out && (existsSync(out) || !/\.xlsx$/i.test(out))) {
    throw new UsageError('--out must name a new file that ends in .xlsx.');
  }
  const results = await withEvent(readStorage(), readResults);
  if (out) {
    await mkdir(dirname(out), {recursive: true});
    await writeFile(out, await resultsWorkbook(results), PRIVATE);
    const open = results.filter(({status}) => status !== 'closed').length;
    console.log(
      `Wrote ${counted(results.length, 'lot')} to ${out}.${open ? ` Not closed yet, so not final: ${open}.` : ''}`,
    );
  } else {
    console.log(
      results.map(describeResult).join('\n') || 'The event has no lots.',
    );
  }
}

export async function sheets({
  out,
  queuesOnly,
}: {
  out: string;
  queuesOnly?: boolean;
}) {
  const files = await withEvent(readStorage(), ({db}) =>
    makeSheets(db, {queuesOnly}),
  );
  await mkdir(out, {recursive: true});
  for (const [name, {html, pages}] of Object.entries(files)) {
    await writeFile(join(out, name), html, PRIVATE);
    console.log(`${join(out, name)}: ${counted(pages, 'page')}`);
  }
  console.log('Open them in a browser, and print on A4.');
}
