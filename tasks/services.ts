import { isTablet } from '../platform/device';
import { Notices } from './notices';
import { openSettings } from './settings';

/** Starts everything that lives as long as the app, and joins the parts. */
export async function startServices() {
  const notices = new Notices();
  const settings = await openSettings(notices, isTablet());
  return { notices, settings };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
