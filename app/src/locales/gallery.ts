import {defineTexts} from './defineTexts';

export const gallery = defineTexts({
  empty: {
    en: 'No artworks yet',
    th: 'ยังไม่มีผลงาน',
    ja: '作品はまだありません',
    'zh-Hans': '暂无作品',
    'zh-Hant': '尚無作品',
  },
});
