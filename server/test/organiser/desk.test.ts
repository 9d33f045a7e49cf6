import {describe, expect} from 'vitest';
import {scenariosOn, startTheDay} from '../import/scenario';
import {engines} from '../support/engines';
import {fails, succeeds, useCommand} from './command';

const {run} = useCommand();

describe.each(engines)('on $engine', ({newDatabase}) => {
  const scenario = scenariosOn(newDatabase);

  scenario(
    'announce reaches connected phones and News, in each language given',
    async venue => {
      const phone = await (await venue.attendee()).listen();
      expect(
        await run(
          venue.settings,
          'announce',
          '--title',
          'Parade',
          '--title-zh-Hant',
          '遊行',
          '--body-th',
          'บ่ายสาม',
        ),
      ).toEqual(succeeds('Announced as news, to 1 account.'));
      const item = {
        category: 'news',
        title: {en: 'Parade', 'zh-Hant': '遊行'},
        body: {th: 'บ่ายสาม'},
      };
      await expect
        .poll(() => phone.heard('notification:new'))
        .toMatchObject([item]);
      expect(await venue.visitor().news()).toMatchObject([item]);
    },
  );

  scenario(
    "a Circle's announcement reaches only its followers, and a slip reaches nobody",
    async venue => {
      const {ann, crew} = await startTheDay(venue);
      const announce = (...args) => run(venue.settings, 'announce', ...args);
      expect(await announce('--circle', 'kat', '--title', 'x')).toEqual(
        fails('No Circle has the key "kat"'),
      );
      expect(await announce('--category', 'following', '--title', 'x')).toEqual(
        fails('Name it with --circle'),
      );
      expect(await announce('--title-ja', '新刊')).toEqual(
        fails('Give --title, --title-en or --title-th'),
      );
      expect(await announce('--circle', 'CAT', '--title', 'Restocked')).toEqual(
        succeeds('to 1 account'),
      );
      const titles = async person =>
        (await person.inbox())
          .filter(({kind}) => kind === 'announcement')
          .map(({category, title}) => [category, title.en]);
      expect(await titles(ann)).toEqual([['following', 'Restocked']]);
      expect(await titles(crew)).toEqual([]);
    },
  );

  scenario(
    'link-ticket gives a ticket at once, and takes one from its holder only when told to',
    async venue => {
      const link = (...args) => run(venue.settings, 'link-ticket', ...args);
      const di = await venue.attendee({name: 'Di', email: 'di@example.com'});
      const phone = await di.listen();
      expect(await link('T-9', '--email', di.email)).toEqual(
        fails('No ticket has the code'),
      );
      expect(await link('t-2', '--email', 'Di@Example.com')).toEqual(
        succeeds('on the account of Di'),
      );
      await expect
        .poll(() => phone.heard('me:update'))
        .toContainEqual({topic: 'tickets'});

      expect(await link('T-2', '--subject', 'ed')).toEqual(fails('Add --move'));
      expect(await di.myTickets()).toMatchObject([{code: 'T-2'}]);
      expect(await link('T-2', '--subject', 'ed', '--move')).toEqual(
        succeeds('Nobody has signed in as ed yet'),
      );
      expect(await di.myTickets()).toEqual([]);
      expect(
        await (await venue.attendee({subject: 'ed'})).myTickets(),
      ).toMatchObject([{code: 'T-2'}]);
    },
  );
});
