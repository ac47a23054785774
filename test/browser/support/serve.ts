import { serveWebExport } from '../../../scripts/serve-web-export';

export default async function serve() {
  const { url, close } = await serveWebExport();
  process.env.APP_URL = url;
  return close;
}
