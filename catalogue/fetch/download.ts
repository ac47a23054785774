import { createHash } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Publication } from './publications';

interface Options {
  /** `totalBytes` is `null` when the server does not say. */
  onProgress: (bytes: number, totalBytes: number | null) => void;
  signal?: AbortSignal;
}

/** Open Food Facts asks that a program name itself. The files are compressed already. */
const HEADERS = { 'User-Agent': 'calorie-calendar-diary', 'Accept-Encoding': 'identity' };

async function request({ baseUrl, name }: Publication, signal?: AbortSignal) {
  const url = `${baseUrl.replace(/\/$/, '')}/${encodeURIComponent(name)}`;
  const { ok, status, headers, body } = await fetch(url, { headers: HEADERS, signal });

  if (!ok || !body) throw new Error(`${url} answered with status ${status}`);
  if (headers.get('Content-Type')?.startsWith('text/html')) {
    throw new Error(`${url} answered with a web page instead of the file`);
  }
  return { body, totalBytes: Number(headers.get('Content-Length')) || null };
}

/** The file appears, or replaces an older copy, only once it is whole and its checksum is right. */
export async function download(
  publication: Publication,
  file: string,
  { onProgress, signal }: Options,
): Promise<void> {
  const { body, totalBytes } = await request(publication, signal);
  // Its name starts with a dot, so that a build ignores it even after a power cut.
  const draft = path.join(path.dirname(file), `.${path.basename(file)}.part`);
  const hash = createHash('sha256');

  async function* measured() {
    let bytes = 0;
    for await (const chunk of body) {
      hash.update(chunk);
      bytes += chunk.length;
      onProgress(bytes, totalBytes);
      yield chunk;
    }
    if (bytes === 0) throw new Error('the file is empty');
  }

  await mkdir(path.dirname(file), { recursive: true });
  try {
    await writeFile(draft, measured());

    const sha256 = hash.digest('hex');
    if (publication.sha256 && sha256 !== publication.sha256) {
      throw new Error(`its SHA-256 is ${sha256}; expected ${publication.sha256}`);
    }
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
