import type { Origin, Publisher } from '../../../core/foods/food';
import { defineMessages } from '../../define-messages';
import { joinDetails } from '../../format';
import { dates } from '../general/dates';

/** A year, a month or a day: as exactly as the source dates its figures. */
function dateText(asOf: string | null, { year, month, dayWithYear }: typeof dates.en) {
  if (asOf === null) return null;
  if (asOf.length === 'YYYY'.length) return year(Number(asOf));
  return asOf.length === 'YYYY-MM'.length ? month(asOf) : dayWithYear(asOf);
}

const englishPublishers = (brand: string): Record<Publisher, string> => ({
  mext: 'Japan’s food composition tables (MEXT)',
  recipe: 'A typical recipe, with MEXT’s figures',
  brand: `Figures published by ${brand}`,
  openFoodFacts: 'Open Food Facts (ODbL)',
  fndds: 'USDA FNDDS',
  usdaBranded: 'USDA FoodData Central',
});

const japanesePublishers = (brand: string): Record<Publisher, string> => ({
  mext: '日本食品標準成分表（八訂）増補',
  recipe: '一般的なレシピと食品成分表から計算',
  brand: `${brand}の公表値`,
  openFoodFacts: 'Open Food Facts（ODbL）',
  fndds: '米国農務省 FNDDS',
  usdaBranded: '米国農務省 FoodData Central',
});

export const sources = defineMessages({
  en: {
    origin: ({ publisher, asOf }: Origin, brand: string | null) =>
      joinDetails(
        `Source: ${englishPublishers(brand ?? 'the maker')[publisher]}`,
        dateText(asOf, dates.en) ?? (publisher !== 'recipe' && 'undated'),
      ),
    corrected: (day: string) => `Source: the label, as you entered it on ${day}`,
    standIn: (name: string) => `This product is not in the list, so ${name} stands in for it.`,
    credits: [
      {
        subject: 'Everyday foods',
        text: 'Figures are cited from the Standard Tables of Food Composition in Japan, published by MEXT (日本食品標準成分表(八訂)増補2023年から引用). Portion sizes, and the recipes behind dishes marked “estimate”, were written by an AI model.',
      },
      {
        subject: 'Makers, stores and chains in Japan',
        text: 'Figures were published by each company, on its product pages and in its nutrition tables, and transcribed by others. Products and menus change, so each food shows its date and can be corrected from its label. Names belong to their owners, who have no part in this app.',
      },
      {
        subject: 'Other packaged foods in Japan',
        text: 'Contains information from Open Food Facts (openfoodfacts.org), which is made available here under the Open Database License 1.0. Its contributors entered the figures, and a maker’s own are used where both exist.\nopendatacommons.org/licenses/odbl',
      },
      {
        subject: 'US foods',
        text: 'U.S. Department of Agriculture, Agricultural Research Service: Food and Nutrient Database for Dietary Studies 2021–2023, and FoodData Central’s Branded Foods (fdc.nal.usda.gov). Both are in the public domain (CC0).',
      },
      {
        subject: 'US chains',
        text: 'Figures were published by each company and compiled by Ryan Ashcraft, under the MIT License below.',
      },
      {
        subject: 'Pictures of foods',
        text: 'Drawn for this app by an AI model. A picture is chosen from the food’s name, and shows only its kind.',
      },
      {
        subject: 'Exercise',
        text: 'MET values are from the 2024 Adult Compendium of Physical Activities (Herrmann et al. 2024).',
      },
      {
        subject: 'Daily target',
        text: 'Estimated with the Mifflin–St Jeor equation. It is a guide, not medical advice.',
      },
      {
        subject: 'Nutrient targets',
        text: 'From the Dietary Reference Intakes for Japanese (2025) and Health Japan 21, by the Ministry of Health, Labour and Welfare.',
      },
      { subject: 'Typeface', text: 'Zen Maru Gothic, under the SIL Open Font License 1.1.' },
      { subject: 'Icons', text: 'Lucide, under the ISC License.' },
    ],
  },
  ja: {
    origin: ({ publisher, asOf }, brand) =>
      joinDetails(
        `出典：${japanesePublishers(brand ?? 'メーカー')[publisher]}`,
        dateText(asOf, dates.ja) ?? (publisher !== 'recipe' && '時点不明'),
      ),
    corrected: (day) => `出典：パッケージの表示（${day}に入力）`,
    standIn: (name) => `この商品は未収録のため、「${name}」の数値で代用します。`,
    credits: [
      {
        subject: 'ふだんの食品',
        text: '日本食品標準成分表(八訂)増補2023年から引用（文部科学省）。分量と、「目安」と表示される料理のレシピはAIモデルが作成したものです。',
      },
      {
        subject: '日本のメーカー・コンビニ・チェーン店',
        text: '各社が商品ページや栄養成分表で公表した値を、第三者が転記したものです。商品やメニューは変わることがあるため、食品ごとに時点を表示しています。お手元の成分表示に合わせて直すこともできます。名称は各社の商標で、各社はこのアプリと関係ありません。',
      },
      {
        subject: 'その他の日本の市販品',
        text: 'Open Food Facts（openfoodfacts.org）の情報を含みます。この情報は Open Database License 1.0 のもとで提供されています。数値は有志が入力したもので、メーカーの公表値がある場合はそちらを優先しています。\nopendatacommons.org/licenses/odbl',
      },
      {
        subject: 'アメリカの食品',
        text: '米国農務省 農業研究局（USDA Agricultural Research Service）の FNDDS 2021–2023 と、FoodData Central（fdc.nal.usda.gov）の Branded Foods によります。どちらもパブリックドメイン（CC0）です。',
      },
      {
        subject: 'アメリカのチェーン店',
        text: '各社の公表値を Ryan Ashcraft 氏がまとめたもので、下記の MIT License のもとで提供されています。',
      },
      {
        subject: '食品のイラスト',
        text: 'このアプリのためにAIモデルが描いたものです。食品名から種類を推測して表示しています。',
      },
      {
        subject: '運動',
        text: 'メッツの値は 2024 Adult Compendium of Physical Activities（Herrmann et al. 2024）によります。',
      },
      {
        subject: '1日の目標',
        text: 'Mifflin–St Jeor の式による推定値です。目安であり、医学的な助言ではありません。',
      },
      {
        subject: '栄養素の目標',
        text: '厚生労働省「日本人の食事摂取基準（2025年版）」と「健康日本21」によります。',
      },
      { subject: '書体', text: 'Zen Maru Gothic（SIL Open Font License 1.1）' },
      { subject: 'アイコン', text: 'Lucide（ISC License）' },
    ],
  },
});
