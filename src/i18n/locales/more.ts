import { defineLocale } from '../defineLocale';

export const more = defineLocale({
  ja: {
    data: { title: 'データ', description: '取り込み、書き出し、リセット' },
    weatherNews: { title: '天気とニュース', description: '5日間の予報と教育ニュース' },
    inquiry: { title: 'お問い合わせ', description: 'ご質問・ご要望・不具合の報告' },
    manual: { title: 'マニュアル', description: '使い方をPDFで読む' },
    settings: { title: '設定', description: 'ポイント、通知、暗証番号、言語' },
    manualFailed: 'マニュアルを開けませんでした。もう一度お試しください。',
    version: 'Kitayo {{version}}',
  },
  en: {
    data: { title: 'Data', description: 'Import, export and reset' },
    weatherNews: { title: 'Weather and News', description: '5-day forecast and education news' },
    inquiry: { title: 'Inquiry', description: 'Ask a question or report a fault' },
    manual: { title: 'Manual', description: 'Read how Kitayo works, as a PDF' },
    settings: { title: 'Settings', description: 'Points, mail, PIN and language' },
    manualFailed: "Couldn't open the manual. Try again.",
    version: 'Kitayo {{version}}',
  },
});
