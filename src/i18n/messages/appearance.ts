import { defineMessages } from '../define-messages';

export const appearance = defineMessages({
  en: {
    title: 'Theme',
    character: 'Character',
    characters: {
      musubi: { name: 'Musubi', about: 'A rice ball who is always on your side.' },
      mikan: { name: 'Mikan', about: 'An easy-going calico who never drops her mandarin.' },
      chacha: { name: 'Chacha', about: 'A teapot who thinks it is time for a break.' },
      meji: { name: 'Meji', about: 'A little songbird who is up before everyone.' },
      kabu: { name: 'Kabu', about: 'A red turnip, fresh from the field and full of go.' },
      donko: { name: 'Donko', about: 'A shy shiitake who grows a little every day.' },
    },
  },
  ja: {
    title: 'きせかえ',
    character: 'キャラクター',
    characters: {
      musubi: { name: 'むすび', about: 'いつでも味方でいてくれる、おむすび。' },
      mikan: { name: 'みかん', about: '頭のみかんは落とさない、マイペースな三毛猫。' },
      chacha: { name: 'ちゃちゃ', about: '「ひと休みしよう」が口ぐせの急須。' },
      meji: { name: 'めじ', about: 'だれよりも早起きな、歌の好きなメジロ。' },
      kabu: { name: 'かぶ', about: '畑からとびだしてきた、元気な赤かぶ。' },
      donko: { name: 'どんこ', about: '毎日こつこつ育つ、はずかしがりやのしいたけ。' },
    },
  },
});
