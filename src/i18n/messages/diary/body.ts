import { defineMessages } from '../../define-messages';

export const body = defineMessages({
  en: {
    add: 'Log weight',
    weight: 'Weight',
    bodyFat: 'Body fat',
    none: 'No weight logged',
    weighIn: 'the weigh-in',
    logged: 'Weight saved',
    isItRight: (kg: string) => `Is ${kg} kg right?`,
    farFrom: (kg: string) => `That is far from the ${kg} kg on record.`,
    saveAnyway: 'Yes, save',
    bmiPending: 'Enter your weight to see your BMI',
    stillGrowing: 'The adult ranges do not apply while you are still growing',
    bands: {
      under: 'Underweight (under 18.5)',
      healthy: 'Healthy range (18.5–24.9)',
      over: 'Above the healthy range (25–29.9)',
      wellOver: 'Well above the healthy range (30 and over)',
    },
  },
  ja: {
    add: '体重を記録',
    weight: '体重',
    bodyFat: '体脂肪率',
    none: '体重の記録なし',
    weighIn: '体重の記録',
    logged: '体重を記録しました',
    isItRight: (kg) => `${kg} kg で合っていますか？`,
    farFrom: (kg) => `記録されている ${kg} kg と大きく違います。`,
    saveAnyway: '記録する',
    bmiPending: '体重を入力すると表示されます',
    stillGrowing: '成長期のため、大人の基準では判定しません',
    bands: {
      under: '低体重（18.5未満）',
      healthy: '標準（18.5〜24.9）',
      over: 'やや高め（25〜29.9）',
      wellOver: '高め（30以上）',
    },
  },
});
