import { fillIn, phone, tap } from './phoneApp';
import { midiFile } from './midiBuilder';
import { SHARE_LOGIN } from './standInShare';

/** Puts two songs on the share, and fills in its form. */
export async function fillInShare(changes = {}) {
  phone.share.put('Blue Ferry.mid', midiFile().note(0, 60).bytes());
  phone.share.put('Live/Echo Street.mid', midiFile().note(0, 62).bytes());
  await tap('Add sources');
  await tap('Network share');
  const { user, password } = SHARE_LOGIN;
  const fields = { Host: '\\\\nas\\Music', User: user, Password: password, ...changes };
  for (const [label, text] of Object.entries(fields)) await fillIn(label, text);
}
