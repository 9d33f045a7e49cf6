import {FACES} from './faces';
import type {Five} from './kit';

export interface Species {
  names: Five;
  furs: string[];
  face(fur: string): string[];
}

const kind = (
  face: Species['face'],
  furs: string,
  ...names: Five
): Species => ({
  face,
  furs: furs.split(' '),
  names,
});

export const SPECIES = [
  kind(
    FACES.fox,
    '#F0803C #E8643A #F2A65A',
    'จิ้งจอก',
    'Fox',
    'キツネ',
    '狐狸',
    '狐狸',
  ),
  kind(
    FACES.dragon,
    '#4FBF9F #5BA4E6 #A283E0',
    'มังกร',
    'Dragon',
    'ドラゴン',
    '飞龙',
    '龍',
  ),
  kind(
    FACES.rabbit,
    '#FFF6E9 #EBD3BC #E3DDF2',
    'กระต่าย',
    'Rabbit',
    'うさぎ',
    '兔子',
    '兔子',
  ),
  kind(FACES.pig, '#FBC1C6 #F9CDB9', 'หมู', 'Piglet', 'こぶた', '小猪', '小豬'),
  kind(FACES.bear, '#B67B52 #D19E68', 'หมี', 'Bear', 'くま', '小熊', '小熊'),
  kind(
    FACES.cat,
    '#F2B263 #9DA5BD #C9A68A',
    'แมว',
    'Cat',
    'ねこ',
    '猫咪',
    '貓咪',
  ),
  kind(
    FACES.wolf,
    '#8C9BB8 #74A6D6 #A898C4',
    'หมาป่า',
    'Wolf',
    'オオカミ',
    '灰狼',
    '灰狼',
  ),
  kind(
    FACES.elephant,
    '#A9B6D3 #BDB2D6',
    'ช้าง',
    'Elephant',
    'ゾウ',
    '小象',
    '小象',
  ),
  kind(FACES.tiger, '#F7A23B #E4E8F0', 'เสือ', 'Tiger', 'トラ', '老虎', '老虎'),
  kind(
    FACES.owl,
    '#A67C63 #8F86C2',
    'นกฮูก',
    'Owl',
    'ふくろう',
    '猫头鹰',
    '貓頭鷹',
  ),
  kind(FACES.deer, '#D2925C #C07F5A', 'กวาง', 'Deer', 'こじか', '小鹿', '小鹿'),
  kind(FACES.panda, '#FFFFFF', 'แพนด้า', 'Panda', 'パンダ', '熊猫', '熊貓'),
];
