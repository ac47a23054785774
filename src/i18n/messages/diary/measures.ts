import { defineMessages } from '../../define-messages';

export const measures = defineMessages({
  en: {
    names: {
      waist: 'Waist',
      hips: 'Hips',
      muscleMass: 'Muscle mass',
      visceralFat: 'Visceral fat level',
      bloodPressure: 'Blood pressure',
      water: 'Water',
      steps: 'Steps',
    },
    units: { steps: 'steps' },
  },
  ja: {
    names: {
      waist: 'ウエスト',
      hips: 'ヒップ',
      muscleMass: '筋肉量',
      visceralFat: '内臓脂肪レベル',
      bloodPressure: '血圧',
      water: '水分',
      steps: '歩数',
    },
    units: { steps: '歩' },
  },
});
