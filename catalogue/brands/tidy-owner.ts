import { memoize } from 'es-toolkit';
import { rewrite, type Rewrites } from '../names/rewrite';
import { inTitleCase, plainText } from '../names/tidy-text';

const LEGAL_FORM = String.raw`inc|incorporated|l\.?l\.?[cp]|l\.?p|ltd|limited|corp|corporation|(?:& |and )?(?:co|company)|companies|plc|pbc|pty|gmbh|kg|ag|[bn]\.?v|s\.?a|s\.?p\.?a|s\.?r\.?l|de c\.?v`;
const BRANCH = String.raw`u\.?s\.?a?|(?:of )?(?:north )?americas?|international|holdings?|operating|operations|sales`;

const GROUP = `Abbott|Arla|Barilla|Cargill|Conagra|Danone|Del Monte|Dole|Ferrero|Heinz|Kellogg|Knouse|Kraft Heinz|Kraft|Lindt|Mars|Mondelez|Nabisco|Nature's Path|Smithfield|Unilever`;

/** Groups register each division under a name of its own. */
const FAMILIAR_NAMES: Rewrites = [
  [new RegExp(`^(${GROUP}) .*`, 'i'), '$1'],
  [/^Nestl[eé]( .*)?$|^Société des Produits Nestlé$/i, 'Nestlé'],
  [/^Pepsi(co|-Cola)$/i, 'PepsiCo'],
  [/^Quaker Oats\b.*/i, 'Quaker'],
  [/^Wal-?Mart\b.*/i, 'Walmart'],
  [/^Target Stores$/i, 'Target'],
  [/^H E Butt\b.*/i, 'H-E-B'],
];

const WITHOUT_FORMALITIES: Rewrites = [
  [/^(not a branded item|no brand owner.*|n\/a|none|unknown|不明|なし)$/i, ''],
  [/\(.*?\)|[[\]]|(株式|有限|合同)会社|^\S{2,6}法人|^生活協同組合(?=コープ)/g, ' '],
  [/^.* d\/?b\/?a | \/ .*$|^the /gi, ''],
  [/(?<=\b(inc|incorporated|corp|company))\b.+| a division of .*/i, ''],
  [/ +/g, ' '],
  [new RegExp(String.raw`([ ,.]+(${LEGAL_FORM}|${BRANCH}))*[ ,.]*$`, 'i'), ''],
];

/** A company as shoppers call it, or nothing if the text names none. */
export const tidyOwner = memoize((text: string) => {
  const name = rewrite(plainText(text), WITHOUT_FORMALITIES);
  // A short name in capitals is likely to be initials.
  const isShouted = /^[ -`]{5,}$/.test(name);

  return rewrite(isShouted ? inTitleCase(name) : name, FAMILIAR_NAMES);
});
