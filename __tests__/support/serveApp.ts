import { serveBuild } from '../../scripts/browser/serveBuild';

export default async function serveApp() {
  const { url, close } = await serveBuild();
  process.env.APP_URL = url;
  return close;
}
