import { serveWebExport } from '../../../scripts/serve-web-export';

export default async function serve() {
  // No browser profile outlives the run, so none need ask whether a file has changed.
  const { url, close } = await serveWebExport({ maxAge: 3600, immutable: true });
  process.env.APP_URL = url;
  return close;
}
