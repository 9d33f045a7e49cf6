import {defineTexts} from './defineTexts';

export const queue = defineTexts({
  getCard: {
    en: 'Get Queue Card',
    th: 'รับบัตรคิว',
    ja: '整理券を受け取る',
    'zh-Hans': '领取排队卡',
    'zh-Hant': '領取排隊卡',
  },
  viewCard: {
    en: 'View card',
    th: 'ดูบัตรคิว',
    ja: '整理券を見る',
    'zh-Hans': '查看排队卡',
    'zh-Hant': '查看排隊卡',
  },
  open: {
    en: 'Queue open',
    th: 'เปิดรับคิว',
    ja: '受付中',
    'zh-Hans': '可排队',
    'zh-Hant': '可排隊',
  },
  closed: {
    en: 'Queue closed',
    th: 'ปิดรับคิว',
    ja: '受付停止中',
    'zh-Hans': '排队已关闭',
    'zh-Hant': '排隊已關閉',
  },
  nowServing: {
    en: 'Now serving',
    th: 'กำลังเรียก',
    ja: '呼び出し中',
    'zh-Hans': '当前叫号',
    'zh-Hant': '目前叫號',
  },
  inLine: {
    en: 'In line',
    th: 'กำลังรอ',
    ja: '待ち人数',
    'zh-Hans': '排队人数',
    'zh-Hant': '排隊人數',
  },
  wait: {
    en: 'Wait',
    th: 'เวลารอ',
    ja: '待ち時間',
    'zh-Hans': '等待时间',
    'zh-Hant': '等候時間',
  },
  minutesUnit: {
    en: 'min',
    th: 'นาที',
    ja: '分',
    'zh-Hans': '分钟',
    'zh-Hant': '分鐘',
  },
});
