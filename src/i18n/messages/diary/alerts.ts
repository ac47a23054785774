import { defineMessages } from '../../define-messages';

export const alerts = defineMessages({
  en: {
    title: 'Notifications',
    intro: 'If nothing is logged by the time you choose, I’ll give you a gentle nudge.',
    noPeriods: 'Add a period in Settings, and I can remind you to log it.',
    alert: 'Missed-entry alert',
    alertDetail: 'Only if nothing is logged yet',
    time: 'Alert time',
    at: (time: string) => `Alert at ${time}`,
    denied: 'Enable notifications in system settings',
    exactTime: {
      title: 'Get alerts on the minute',
      detail: 'Allow “Alarms & reminders”, or Android may send them up to an hour late.',
    },
    channel: 'Missed-entry alerts',
    notice: (period: string) => `Time to log ${period}?`,
    noticeBody: 'Tap here whenever you have a moment.',
  },
  ja: {
    title: '通知',
    intro: '決めた時刻に記録がまだなら、\nそっとお知らせするね。',
    noPeriods: '設定で時間帯を作ると、記録忘れをお知らせできるよ。',
    alert: '記録忘れの通知',
    alertDetail: '記録がまだのときだけお知らせします',
    time: '通知する時刻',
    at: (time) => `${time}に通知`,
    denied: '端末の設定で通知を許可してください',
    exactTime: {
      title: '時間どおりに通知する',
      detail: '「アラームとリマインダー」を許可しないと、通知が最大1時間遅れることがあります。',
    },
    channel: '記録忘れの通知',
    notice: (period) => `${period}の記録がまだみたい`,
    noticeBody: '手があいたら、ここをタップして記録してね。',
  },
});
