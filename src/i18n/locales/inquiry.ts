import { defineLocale } from '../defineLocale';

export const inquiry = defineLocale({
  ja: {
    title: 'お問い合わせ',
    introduction:
      'ご質問やご要望、不具合をお知らせください。送信の前にメールアプリで確認できます。',
    category: '種類',
    categories: { question: '質問', opinion: 'ご意見', request: 'ご要望', fault: '不具合', other: 'その他' },
    message: '内容',
    messageHint: '教室名とアプリのバージョンをメールに添えます。',
    faultHint: '行った操作と、そのとき表示された内容をお書きください。',
    subject: '【Kitayo】{{category}}',
    send: 'メールアプリで送る',
    opened: 'メールアプリを開きました。送信がお済みでしたら、この画面を閉じてください。',
    noMailApp: 'メールアプリが見つかりません',
    noMailAppHint: 'お使いのメールから、次のアドレスへお送りください。',
    copyAddress: 'アドレスをコピー',
    copyMessage: '内容をコピー',
    copied: 'コピーしました',
  },
  en: {
    title: 'Inquiry',
    introduction:
      'Send us a question, an idea or a fault report. You can review it in your mail app before it goes.',
    category: 'Category',
    categories: {
      question: 'Question',
      opinion: 'Opinion',
      request: 'Request',
      fault: 'Fault',
      other: 'Other',
    },
    message: 'Message',
    messageHint: "Your school's name and the app version are added to the mail.",
    faultHint: 'Tell us what you did and what the screen showed.',
    subject: '[Kitayo] {{category}}',
    send: 'Send with mail app',
    opened: 'Your mail app was opened. Once you have sent the mail, you can close this screen.',
    noMailApp: 'No mail app found',
    noMailAppHint: 'Send your message to this address from any mail account.',
    copyAddress: 'Copy address',
    copyMessage: 'Copy message',
    copied: 'Copied',
  },
});
