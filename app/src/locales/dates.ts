import {eventDate, eventTime, type Instant, type Locale} from '@companion/core';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ja} from 'date-fns/locale/ja';
import {th} from 'date-fns/locale/th';
import {zhCN} from 'date-fns/locale/zh-CN';
import {zhTW} from 'date-fns/locale/zh-TW';
import {parseISO} from 'date-fns/parseISO';

const DAY_FORMATS = {
  th: {locale: th, pattern: 'EEE d MMM'},
  en: {locale: enGB, pattern: 'EEE d MMM'},
  ja: {locale: ja, pattern: 'M月d日(EEE)'},
  'zh-Hans': {locale: zhCN, pattern: 'M月d日 EEE'},
  'zh-Hant': {locale: zhTW, pattern: 'M月d日 EEE'},
};

/** The day in Bangkok, such as "Sat 6 Mar". */
export function formatDay(at: Instant, language: Locale): string {
  const {locale, pattern} = DAY_FORMATS[language];
  return format(parseISO(eventDate(at)), pattern, {locale});
}

/** The time in Bangkok, with its day unless that is today. */
export const formatMoment = (
  at: Instant,
  language: Locale,
  now: number,
): string =>
  eventDate(at) === eventDate(now)
    ? eventTime(at)
    : `${formatDay(at, language)} ${eventTime(at)}`;
