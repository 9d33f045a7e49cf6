import {callDeadline, eventTime, type QueueCard} from '@companion/core';
import type {Alert} from '../notifications/inbox';
import {wording} from '../notifications/wording';

const near = (booth: string, number: number) =>
  wording({
    th: [
      'ใกล้ถึงคิวของคุณแล้ว',
      `คิวหมายเลข ${number} ใกล้จะถูกเรียก กรุณาไปที่บูท ${booth}`,
    ],
    en: [
      'Your turn is near',
      `Number ${number} will be called soon. Head to booth ${booth}.`,
    ],
    ja: [
      'まもなく順番です',
      `${number}番はまもなく呼ばれます。ブース${booth}へお向かいください。`,
    ],
    'zh-Hans': ['快轮到你了', `即将叫到${number}号，请前往${booth}摊位。`],
    'zh-Hant': ['快輪到你了', `即將叫到${number}號，請前往${booth}攤位。`],
  });

const called = (booth: string, number: number, time: string) =>
  wording({
    th: [
      'ถึงคิวของคุณแล้ว',
      `แสดงบัตรคิวหมายเลข ${number} ที่บูท ${booth} ภายใน 10 นาที (ก่อน ${time} น.)`,
    ],
    en: [
      "It's your turn",
      `Show card ${number} at booth ${booth} within 10 minutes, by ${time}.`,
    ],
    ja: [
      'あなたの番です',
      `10分以内（${time}まで）にブース${booth}で${number}番の整理券をご提示ください。`,
    ],
    'zh-Hans': [
      '轮到你了',
      `请在10分钟内（${time}前）到${booth}摊位出示${number}号排队卡。`,
    ],
    'zh-Hant': [
      '輪到你了',
      `請在10分鐘內（${time}前）到${booth}攤位出示${number}號排隊卡。`,
    ],
  });

const ended = {
  sold_out: (booth: string, number: number) =>
    wording({
      th: [
        'คิวสิ้นสุดแล้ว',
        `บูท ${booth} ขายหมดแล้ว บัตรคิวหมายเลข ${number} จึงถูกยกเลิก`,
      ],
      en: [
        'The queue has ended',
        `Booth ${booth} has sold out, so card ${number} is cancelled.`,
      ],
      ja: [
        '受付は終了しました',
        `ブース${booth}は完売のため、${number}番の整理券は取り消されました。`,
      ],
      'zh-Hans': [
        '排队已结束',
        `${booth}摊位已售罄，${number}号排队卡已取消。`,
      ],
      'zh-Hant': [
        '排隊已結束',
        `${booth}攤位已售完，${number}號排隊卡已取消。`,
      ],
    }),
  day_ended: (booth: string, number: number) =>
    wording({
      th: [
        'คิวสิ้นสุดแล้ว',
        `บูท ${booth} ปิดทำการของวันแล้ว บัตรคิวหมายเลข ${number} จึงถูกยกเลิก`,
      ],
      en: [
        'The queue has ended',
        `Booth ${booth} has finished for the day, so card ${number} is cancelled.`,
      ],
      ja: [
        '受付は終了しました',
        `ブース${booth}は当日の受付を終えたため、${number}番の整理券は取り消されました。`,
      ],
      'zh-Hans': [
        '排队已结束',
        `${booth}摊位当天已收摊，${number}号排队卡已取消。`,
      ],
      'zh-Hant': [
        '排隊已結束',
        `${booth}攤位當天已收攤，${number}號排隊卡已取消。`,
      ],
    }),
};

/** The alert for a card that has just entered its state, if that state has one. */
export function alertFor(
  {id, userId, status, number, calledAt, endReason}: QueueCard,
  booth: string,
): Alert | null {
  const to = {userId, targetId: id};
  if (status === 'near') {
    return {...to, kind: 'near', ...near(booth, number)};
  }
  if (status === 'called' && calledAt) {
    return {
      ...to,
      kind: 'called',
      ...called(booth, number, eventTime(callDeadline(calledAt))),
    };
  }
  return (
    endReason && {
      ...to,
      kind: 'queue_ended',
      ...ended[endReason](booth, number),
    }
  );
}
