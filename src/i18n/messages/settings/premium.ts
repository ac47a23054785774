import { defineMessages } from '../../define-messages';

export const premium = defineMessages({
  en: {
    title: 'Semi-premium',
    promptTitle: 'Part of semi-premium',
    seeMore: 'Learn more',

    offer: {
      title: 'Three little extras',
      body: 'Unlock them once and keep them.\nThe rest of the diary is free.',
    },
    owned: { title: 'Semi-premium is unlocked', body: 'Thank you! All of these are yours.' },
    perks: {
      themes: { title: 'Extra themes', body: 'More colours to dress your diary in.' },
      graphs: {
        title: '10 more graphs',
        body: 'All 20 types, with PFC, averages and streaks.',
      },
      photos: { title: '4 photos per memo', body: 'Instead of just one.' },
    },
    noCharge: 'No payment is taken, and no account is needed.',

    buy: 'Buy semi-premium',
    question: {
      title: 'Confirm your purchase',
      body: 'This unlocks semi-premium. No payment is taken.',
      confirmLabel: 'Confirm',
    },
    waiting: 'One moment…',
    notCompleted: 'Purchase not completed',
    pending: {
      unconfirmed: 'The purchase is pending until you try again and confirm it.',
      confirmed: 'The purchase is pending, and is retried when you next open the app.',
    },
    refunded: {
      title: 'Your purchase was refunded',
      body: 'Your entries and photos are all still here.',
    },
    unavailable: {
      title: 'Purchases are unavailable',
      body: 'This build of the app has no server to buy from.',
    },
    unreachable: 'The server isn’t available. Check your connection and try again in a while.',

    restore: 'Restore purchase',
    restored: 'Purchase restored',
    notRestored: 'Purchase not restored',
    code: 'Restore code',
    codeBody:
      'This brings semi-premium to a new phone. It isn’t in your backups, so keep it somewhere safe and private.',
    codeMissing: 'The restore code isn’t on this phone. Enter it to see it here again.',
    enterCode: 'Enter the code',
    copy: 'Copy code',
    copied: 'Copied',
    orderNumber: 'Order number',
    whereIsCode: 'Your code is on the phone you bought with, in Settings under Semi-premium.',
    codeHint: '32 characters. Dashes and spaces don’t matter.',
    malformedCode: 'A restore code has 32 characters: 0–9 and A–F.',
    unknownCode: 'This code has no purchase to restore. Please check it.',
  },
  ja: {
    title: 'セミプレミアム',
    promptTitle: 'セミプレミアムの機能です',
    seeMore: 'くわしく見る',

    offer: {
      title: '3つのお楽しみをプラス',
      body: '一度の購入でずっと使えます。\nほかの機能はすべて無料です。',
    },
    owned: {
      title: 'セミプレミアムを利用中',
      body: 'ありがとうございます！\nすべての機能が使えます。',
    },
    perks: {
      themes: { title: 'テーマを追加', body: '気分に合わせて着せかえ' },
      graphs: { title: 'グラフを10種類追加', body: 'PFCや平均など全20種類' },
      photos: { title: 'メモの写真が4枚まで', body: '1日1枚から4枚に' },
    },
    noCharge: '料金はかかりません。アカウント登録も不要です。',

    buy: 'セミプレミアムを購入',
    question: {
      title: '購入を確定しますか？',
      body: 'セミプレミアムが使えるようになります。料金はかかりません。',
      confirmLabel: '確定する',
    },
    waiting: '少々お待ちください…',
    notCompleted: '購入は完了していません',
    pending: {
      unconfirmed: '購入は保留中です。もう一度操作して確定するまで、購入されません。',
      confirmed: '購入は保留中です。次回の起動時に、自動で手続きを再開します。',
    },
    refunded: { title: '購入は払い戻されました', body: '記録や写真はそのまま残っています。' },
    unavailable: {
      title: '購入はご利用いただけません',
      body: 'このバージョンのアプリは購入に対応していません。',
    },
    unreachable: 'サーバーに接続できません。通信状況を確認して、しばらくしてからお試しください。',

    restore: '購入を復元',
    restored: '購入を復元しました',
    notRestored: '復元できませんでした',
    code: '復元コード',
    codeBody:
      '機種変更のときに必要です。バックアップには含まれないので、人に見られない場所に控えておいてください。',
    codeMissing: 'この端末には復元コードがありません。入力すると、ここに表示されます。',
    enterCode: 'コードを入力',
    copy: 'コードをコピー',
    copied: 'コピーしました',
    orderNumber: '注文番号',
    whereIsCode: '購入した端末のセミプレミアム画面にコードがあるよ。',
    codeHint: '英数字32文字（ハイフンは省略できます）',
    malformedCode: '復元コードは、0〜9とA〜Fの32文字です。',
    unknownCode: 'このコードで復元できる購入はありません。コードをご確認ください。',
  },
});
