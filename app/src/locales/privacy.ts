import {defineTexts} from './defineTexts';

export const privacy = defineTexts({
  notice: {
    en: 'Privacy notice',
    th: 'ประกาศความเป็นส่วนตัว',
    ja: 'プライバシーポリシー',
    'zh-Hans': '隐私声明',
    'zh-Hant': '隱私權聲明',
  },
  analytics: {
    en: 'Share crash reports',
    th: 'ส่งรายงานข้อขัดข้อง',
    ja: 'クラッシュレポートを送信',
    'zh-Hans': '发送崩溃报告',
    'zh-Hant': '傳送當機報告',
  },
  analyticsHint: {
    en: 'Optional analytics that help fix the app',
    th: 'ข้อมูลวิเคราะห์เพื่อปรับปรุงแอป (ไม่บังคับ)',
    ja: 'アプリ改善のための分析データ（任意）',
    'zh-Hans': '用于改进应用的分析数据（可选）',
    'zh-Hant': '用於改善應用程式的分析資料（選用）',
  },
  keptTitle: {
    en: 'What is kept',
    th: 'ข้อมูลที่เก็บ',
    ja: '保存する情報',
    'zh-Hans': '保存的信息',
    'zh-Hant': '保存的資料',
  },
  kept: {
    en: 'You can browse without an account. Once you sign in, the organiser keeps your account ID, name, picture, email, settings, phone system, tickets, queue cards, favourites, stamps, prizes, bids and notifications. The app never tracks your location.',
    th: 'คุณดูข้อมูลงานได้โดยไม่ต้องมีบัญชี เมื่อเข้าสู่ระบบ ผู้จัดงานจะเก็บรหัสบัญชี ชื่อ รูป อีเมล การตั้งค่า ระบบของโทรศัพท์ บัตรเข้างาน บัตรคิว รายการโปรด แสตมป์ รางวัล การประมูล และการแจ้งเตือนของคุณ แอปไม่ติดตามตำแหน่งของคุณ',
    ja: '閲覧にアカウントは不要です。サインインすると、主催者はアカウントID、名前、画像、メールアドレス、設定、端末のOS、入場券、整理券、お気に入り、スタンプ、景品、入札、通知を保存します。位置情報は追跡しません。',
    'zh-Hans':
      '浏览无需账号。登录后，主办方会保存你的账号ID、名称、头像、邮箱、设置、手机系统、门票、排队卡、收藏、印章、奖品、出价和通知。本应用不会追踪你的位置。',
    'zh-Hant':
      '瀏覽無需帳號。登入後，主辦單位會保存你的帳號 ID、名稱、頭像、電子郵件、設定、手機系統、門票、排隊卡、收藏、印章、獎品、出價和通知。本應用程式不會追蹤你的位置。',
  },
  whyTitle: {
    en: 'Why, and for how long',
    th: 'วัตถุประสงค์และระยะเวลา',
    ja: '目的と保存期間',
    'zh-Hans': '用途与期限',
    'zh-Hant': '用途與期限',
  },
  why: {
    en: "Only to run the event's services for you, under Thailand's Personal Data Protection Act (PDPA). It is encrypted in transit and kept until you delete your account. Bids and scan records then remain without your identity.",
    th: 'ใช้เพื่อให้บริการในงานแก่คุณเท่านั้น ตามพระราชบัญญัติคุ้มครองข้อมูลส่วนบุคคล (PDPA) ข้อมูลถูกเข้ารหัสระหว่างส่ง และเก็บไว้จนกว่าคุณจะลบบัญชี หลังจากนั้นประวัติการประมูลและการสแกนจะคงอยู่โดยไม่ระบุตัวคุณ',
    ja: 'タイの個人情報保護法（PDPA）に基づき、イベントのサービス提供にのみ使います。通信は暗号化され、アカウント削除まで保存します。削除後、入札とスキャンの記録は匿名で残ります。',
    'zh-Hans':
      '依据泰国《个人数据保护法》（PDPA），仅用于为你提供活动服务。数据加密传输，保存至你删除账号为止。此后出价和扫码记录将匿名保留。',
    'zh-Hant':
      '依據泰國《個人資料保護法》（PDPA），僅用於為你提供活動服務。資料加密傳輸，保存至你刪除帳號為止。此後出價和掃碼紀錄將匿名保留。',
  },
  othersTitle: {
    en: 'Who else is involved',
    th: 'บุคคลอื่นที่เกี่ยวข้อง',
    ja: '第三者について',
    'zh-Hans': '第三方',
    'zh-Hant': '第三方',
  },
  others: {
    en: "Crash reports go to Sentry only if you turn them on. QR codes are read on your phone by Google's ML Kit, which sends Google usage figures but no pictures. Both may process data outside Thailand.",
    th: 'รายงานข้อขัดข้องจะส่งไปยัง Sentry เมื่อคุณเปิดใช้เท่านั้น QR โค้ดถูกอ่านในโทรศัพท์ด้วย ML Kit ของ Google ซึ่งส่งสถิติการใช้งานให้ Google แต่ไม่ส่งภาพ ทั้งสองรายอาจประมวลผลข้อมูลนอกประเทศไทย',
    ja: 'クラッシュレポートは、オンにした場合のみSentryに送信されます。QRコードはGoogleのML Kitが端末内で読み取ります。ML Kitは利用統計をGoogleに送りますが、画像は送りません。いずれもタイ国外で処理される場合があります。',
    'zh-Hans':
      '仅在你开启后，崩溃报告才会发送给 Sentry。二维码由 Google 的 ML Kit 在手机上识别，它会向 Google 发送使用统计，但不发送图像。两者均可能在泰国境外处理数据。',
    'zh-Hant':
      '僅在你開啟後，當機報告才會傳送給 Sentry。QR 碼由 Google 的 ML Kit 在手機上辨識，它會向 Google 傳送使用統計，但不傳送影像。兩者均可能在泰國境外處理資料。',
  },
  rightsTitle: {
    en: 'Your rights',
    th: 'สิทธิของคุณ',
    ja: 'あなたの権利',
    'zh-Hans': '你的权利',
    'zh-Hant': '你的權利',
  },
  rights: {
    en: "In Profile you can export your data, withdraw consent or delete your account at any time. To correct your data or object to its use, contact the organiser. You may also complain to Thailand's Personal Data Protection Committee.",
    th: 'ในหน้าโปรไฟล์ คุณส่งออกข้อมูล ถอนความยินยอม หรือลบบัญชีได้ทุกเมื่อ หากต้องการแก้ไขหรือคัดค้านการใช้ข้อมูล โปรดติดต่อผู้จัดงาน และคุณมีสิทธิร้องเรียนต่อคณะกรรมการคุ้มครองข้อมูลส่วนบุคคล',
    ja: 'プロフィールからいつでもデータの書き出し、同意の撤回、アカウントの削除ができます。訂正や利用への異議は主催者にご連絡ください。タイの個人情報保護委員会に申し立てることもできます。',
    'zh-Hans':
      '你可以随时在“我的”中导出数据、撤回同意或删除账号。如需更正数据或反对其使用，请联系主办方。你也可以向泰国个人数据保护委员会投诉。',
    'zh-Hant':
      '你可以隨時在「我的」中匯出資料、撤回同意或刪除帳號。如需更正資料或反對其使用，請聯絡主辦單位。你也可以向泰國個人資料保護委員會申訴。',
  },
  contact: {
    en: "Organiser's contact: {{contact}}",
    th: 'ติดต่อผู้จัดงาน: {{contact}}',
    ja: '主催者の連絡先：{{contact}}',
    'zh-Hans': '主办方联系方式：{{contact}}',
    'zh-Hant': '主辦單位聯絡方式：{{contact}}',
  },
});
