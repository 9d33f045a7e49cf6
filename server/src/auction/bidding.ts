import {
  bidRefusal,
  extensionMs,
  formatMoney,
  localize,
  type LocalText,
  type LotDetail,
} from '@companion/core';
import {v7 as uuid} from 'uuid';
import {fromJson} from '../db/columns';
import type {Db} from '../db/tables';
import type {Work} from '../db/transact';
import {missing} from '../http/missing';
import {sendAlerts} from '../notifications/inbox';
import {wording} from '../notifications/wording';
import {lotUpdate, presentLot, presentLotDetail, selectLot} from './lots';

const outbid = (title: LocalText, baht: string) =>
  wording({
    th: [
      'มีผู้เสนอราคาสูงกว่าคุณ',
      `“${localize(title, 'th')}” ราคาล่าสุด ${baht} บาท`,
    ],
    en: [
      'You have been outbid',
      `“${localize(title, 'en')}” is now at ${baht} THB.`,
    ],
    ja: [
      'より高い入札がありました',
      `「${localize(title, 'ja')}」の現在価格は${baht}バーツです。`,
    ],
    'zh-Hans': [
      '你的出价已被超过',
      `《${localize(title, 'zh-Hans')}》当前价格为${baht}泰铢。`,
    ],
    'zh-Hant': [
      '你的出價已被超過',
      `《${localize(title, 'zh-Hant')}》目前價格為${baht}泰銖。`,
    ],
  });

async function aliasOf(db: Db, lotId: string, userId: string): Promise<number> {
  const bidders = await db
    .selectFrom('bids')
    .select(['userId', 'alias'])
    .distinct()
    .where('lotId', '=', lotId)
    .execute();
  return (
    bidders.find(bidder => bidder.userId === userId)?.alias ??
    bidders.length + 1
  );
}

export async function placeBid(
  work: Work,
  userId: string,
  lotId: string,
  amount: string,
): Promise<LotDetail> {
  const {db} = work;
  const before = await work
    .lock(selectLot(db, lotId))
    .executeTakeFirstOrThrow(missing);
  const now = work.now();
  const lot = presentLot(before, now);
  const refusal = bidRefusal(lot, amount, now);
  if (refusal) {
    throw refusal;
  }

  const change = {
    currentBid: amount,
    leaderUserId: userId,
    extendedMs: before.extendedMs + extensionMs(lot, now),
    version: before.version + 1,
  };
  await db.updateTable('lots').set(change).where('id', '=', lotId).execute();
  await db
    .insertInto('bids')
    .values({
      id: uuid(),
      lotId,
      userId,
      amount,
      alias: await aliasOf(db, lotId, userId),
      lotVersion: change.version,
      createdAt: now,
    })
    .execute();

  if (before.leaderUserId && before.leaderUserId !== userId) {
    const {title} = await db
      .selectFrom('artworks')
      .select('title')
      .where('id', '=', lot.artworkId)
      .executeTakeFirstOrThrow();
    await sendAlerts(work, 'activity', [
      {
        userId: before.leaderUserId,
        kind: 'outbid',
        targetId: lotId,
        ...outbid(fromJson(title), formatMoney(amount)),
      },
    ]);
  }
  const detail = await presentLotDetail(db, {...before, ...change}, now);
  work.outbox.toEveryone('lot:update', {
    ...lotUpdate(detail),
    bid: detail.bids[0],
  });
  return detail;
}
