import type { Database } from '../../src/core/db/database';
import { addPhoto } from '../../src/core/memos/photo-store';
import { addDays, type DateKey } from '../../src/core/time/dates';
import type { PhotoFiles } from '../../src/platform/photos/photos';
import { photoOf } from '../browser/photo-picker';

const PUDDING = `
  <rect width="160" height="120" fill="#CFE8E0"/><rect y="78" width="160" height="42" fill="#E4C59E"/>
  <ellipse cx="80" cy="93" rx="54" ry="15" fill="#FFF"/>
  <path d="M58 44h44l10 44q-32 16-64 0z" fill="#F9D976"/>
  <path d="M58 44q22-10 44 0l3 13q-6 7-12 1q-6 11-13 1q-7 6-12-1q-7 5-13-1z" fill="#9A5527"/>
  <ellipse cx="80" cy="40" rx="12" ry="6" fill="#FFF"/><circle cx="80" cy="31" r="6" fill="#DB3B4B"/>
  <path d="M80 26q1-7 7-9" fill="none" stroke="#5C8A3C" stroke-width="1.5"/>`;

const RAMEN = `
  <rect width="160" height="120" fill="#F3DDBB"/><rect y="84" width="160" height="36" fill="#B9824F"/>
  <path d="M28 56q4 40 36 46v5h32v-5q32-6 36-46z" fill="#C93C3C"/>
  <ellipse cx="80" cy="56" rx="52" ry="19" fill="#FFF7EC"/><ellipse cx="80" cy="57" rx="46" ry="15" fill="#D99A4E"/>
  <path d="M98 32l20 4-5 21-19-5z" fill="#2F4538"/>
  <path d="M66 62q6-6 12 0t12 0t12 0M66 67q6-6 12 0t12 0" fill="none" stroke="#F9E29A" stroke-width="2.5"/>
  <ellipse cx="54" cy="57" rx="12" ry="7" fill="#FFF"/><ellipse cx="54" cy="57" rx="6" ry="4" fill="#F5A623"/>
  <ellipse cx="79" cy="50" rx="13" ry="6" fill="#EBB9A0"/><ellipse cx="109" cy="60" rx="7" ry="3" fill="#7DB84F"/>
  <path d="M60 32q-5-5 0-10t0-10M78 30q-5-5 0-10t0-10" fill="none" stroke="#FFF" stroke-width="3"/>`;

const MOUNTAIN = `
  <rect width="160" height="120" fill="#BFE3F7"/><circle cx="130" cy="26" r="11" fill="#FFE9A3"/>
  <path d="M8 88q44-24 62-58h20q18 34 62 58z" fill="#6B86BD"/>
  <path d="M70 30h20q6 12 16 23l-12-4-6 8-8-8-8 8-6-8-12 4q10-11 16-23z" fill="#FFF"/>
  <path d="M0 80q24-8 50 6h64q24-14 46-8v14H0z" fill="#5FA574"/><rect y="88" width="160" height="32" fill="#7DBBDD"/>
  <path d="M24 98h26M92 102h36M54 110h28" stroke="#E3F3FB" stroke-width="1.5"/>`;

/** Each goes with that day's note. */
const PICTURES = [
  { daysAgo: 1, path: 'pudding.jpg', shapes: PUDDING },
  { daysAgo: 4, path: 'ramen.jpg', shapes: RAMEN },
  { daysAgo: 15, path: 'mountain.jpg', shapes: MOUNTAIN },
];

async function draw(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960"
    viewBox="0 0 160 120" stroke-linecap="round">${shapes}</svg>`;

  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return photoOf(image);
}

export async function addSamplePhotos(
  diary: Database,
  files: PhotoFiles,
  today: DateKey,
  days: number,
) {
  for (const { daysAgo, path, shapes } of PICTURES.filter(({ daysAgo }) => daysAgo < days)) {
    await addPhoto(diary, files, { ...(await draw(shapes)), path, date: addDays(today, -daysAgo) });
  }
}
