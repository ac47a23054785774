const OF_VEGETABLES =
  /野菜|やさい|サラダ|おひたし|お浸し|ほうれん草|小松菜|ブロッコリー|キャベツ|オクラ|ナムル|きんぴら|コールスロー|salad|vegetable|veggie|broccoli|spinach|slaw/i;

const OF_SOMETHING_ELSE =
  /サラダ(チキン|フィッシュ|巻|ロール|パン|スティック)|(ポテト|マカロニ|パスタ|スパ|たまご|タマゴ|春雨).{0,4}サラダ|軍艦|寿司|貫|香味野菜|ソース|ドレッシング$|(potato|macaroni|pasta|egg|tuna|fruit) salad|salad (chicken|fish|roll)|dressing$/i;

/** Shops give no figure for vegetables, so a name has to do. It ranks a suggestion, and enters no total. */
export const isVegetableDish = ({ name }: { name: string }) =>
  OF_VEGETABLES.test(name) && !OF_SOMETHING_ELSE.test(name);
