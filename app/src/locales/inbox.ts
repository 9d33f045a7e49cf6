import {defineTexts} from './defineTexts';

export const inbox = defineTexts({
  unread: {
    en: 'Unread',
    th: 'ยังไม่อ่าน',
    ja: '未読',
    'zh-Hans': '未读',
    'zh-Hant': '未讀',
  },
  markAll: {
    en: 'Mark all as read',
    th: 'ทำเครื่องหมายว่าอ่านแล้วทั้งหมด',
    ja: 'すべて既読にする',
    'zh-Hans': '全部标为已读',
    'zh-Hant': '全部標為已讀',
  },
  visitor: {
    en: 'Sign in to see your notifications',
    th: 'เข้าสู่ระบบเพื่อดูการแจ้งเตือน',
    ja: 'サインインすると通知を表示できます',
    'zh-Hans': '登录后即可查看通知',
    'zh-Hant': '登入後即可查看通知',
  },
  empty: {
    en: 'No notifications yet',
    th: 'ยังไม่มีการแจ้งเตือน',
    ja: '通知はまだありません',
    'zh-Hans': '暂无通知',
    'zh-Hant': '尚無通知',
  },
  emptyHint: {
    en: 'Choose which ones you get in Profile.',
    th: 'เลือกประเภทที่ต้องการรับได้ในหน้าโปรไฟล์',
    ja: '受け取る通知はプロフィールで選べます。',
    'zh-Hans': '可在“我的”中选择要接收的通知。',
    'zh-Hant': '可在「我的」中選擇要接收的通知。',
  },
});
