import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { needingRoom } from '../files/phone-disk';
import { phoneFiles } from '../files/phone-files';
import type { SharePdf } from './printer';

const A4_PT = { width: 595, height: 842 };

export const phoneSharePdf: SharePdf = async ({ name, html, marginPt }) => {
  // Only iOS reads the margins. Only Android reads the zoom, which would follow its text size.
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  const { uri } = await needingRoom(() =>
    printToFileAsync({ html, ...A4_PT, margins, textZoom: 100 }),
  );

  // The library's file has a random name, and lies where erasing the diary would not find it.
  const printed = new File(uri);
  const pdf = await printed.bytes();
  printed.delete();

  await phoneFiles.share({
    name: `${name}.pdf`,
    mimeType: 'application/pdf',
    write: (append) => append(pdf),
  });
};
