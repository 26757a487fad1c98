import { Page } from '../controls/Page';

export function SettingsScreen() {
  return <Page title="Settings" />;
}
