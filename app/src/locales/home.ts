import {defineTexts} from './defineTexts';

export const home = defineTexts({
  bangkokTime: {
    en: 'Bangkok time',
    th: 'เวลาประเทศไทย',
    ja: 'バンコク時間',
    'zh-Hans': '曼谷时间',
    'zh-Hant': '曼谷時間',
  },
  openNow: {
    en: 'Open now',
    th: 'เปิดอยู่',
    ja: '開催中',
    'zh-Hans': '进行中',
    'zh-Hant': '進行中',
  },
  noCards: {
    en: 'Queue without standing in line',
    th: 'ต่อคิวได้โดยไม่ต้องยืนรอ',
    ja: '並ばずに順番待ち',
    'zh-Hans': '不用站着排队',
    'zh-Hant': '不用站著排隊',
  },
  noCardsHint: {
    en: 'Find a Circle with an open queue',
    th: 'ค้นหาเซอร์เคิลที่เปิดรับคิว',
    ja: '整理券を受付中のサークルを探す',
    'zh-Hans': '查找可排队的社团',
    'zh-Hant': '尋找可排隊的社團',
  },
  staff: {
    en: 'Staff',
    th: 'ทีมงาน',
    ja: 'スタッフ',
    'zh-Hans': '工作人员',
    'zh-Hant': '工作人員',
  },
  atTheShow: {
    en: 'At the show',
    th: 'กิจกรรมในงาน',
    ja: '会場で楽しむ',
    'zh-Hans': '现场活动',
    'zh-Hant': '現場活動',
  },
  noNews: {
    en: 'No news yet',
    th: 'ยังไม่มีข่าว',
    ja: 'ニュースはまだありません',
    'zh-Hans': '暂无消息',
    'zh-Hant': '尚無消息',
  },
  moreNews: {
    en: 'Earlier news',
    th: 'ข่าวก่อนหน้า',
    ja: '以前のニュース',
    'zh-Hans': '更早的消息',
    'zh-Hant': '較早的消息',
  },
  unread: {
    en: 'Notifications, {{unread}} unread',
    th: 'การแจ้งเตือน ยังไม่อ่าน {{unread}} รายการ',
    ja: '通知、未読{{unread}}件',
    'zh-Hans': '通知，{{unread}}条未读',
    'zh-Hant': '通知，{{unread}}則未讀',
  },
});
