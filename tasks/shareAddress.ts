/** The form, as typed. */
export interface ShareForm {
  host: string;
  share: string;
  user: string;
  password: string;
}

export interface SharePlace {
  host: string;
  share: string;
  /** Inside the share, with `/` between names; empty for its top. */
  folder: string;
}

export type ShareFormErrors = Partial<Record<keyof ShareForm, string>>;

const SCHEME = /^(smb|cifs):\/\//i;
const HOST = /^([\p{L}\d_.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/iu;
const SMB_PORT = /^(\[.*\]|[^:]+):445$/;

function unescaped(name: string) {
  try {
    return decodeURIComponent(name);
  } catch {
    // Typed by hand, so the % is part of the name.
    return name;
  }
}

/** The names in `a\b`, `\\a\b` or `smb://a/b`, also in the quotes of Windows' "Copy as path". */
function namesIn(typed: string) {
  const text = typed.trim().replace(/^"(.*)"$/, '$1');
  const names = text.replace(SCHEME, '').split(/[\\/]/).filter(Boolean);
  return SCHEME.test(text) ? names.map(unescaped) : names;
}

/** A whole address may stand in the Host field, and a folder may follow the share's name. */
export function readShareForm(
  form: ShareForm,
): { place: SharePlace; user: string } | { errors: ShareFormErrors } {
  const [authority = '', ...afterHost] = namesIn(form.host);
  const [share, ...folders] = afterHost.length > 0 ? afterHost : namesIn(form.share);
  const at = authority.lastIndexOf('@');
  const userInAddress = authority.slice(0, Math.max(0, at));
  const host = authority
    .slice(at + 1)
    .replace(SMB_PORT, '$1')
    .replace(/^\[(.*)\]$/, '$1');
  const [shareField] = namesIn(form.share);

  const errors: ShareFormErrors = {};
  if (userInAddress.includes(':')) errors.host = 'Put the password in its own field.';
  else if (/^[^:]+:\d+$/.test(host)) errors.host = 'Only the usual SMB port, 445, can be used.';
  else if (!HOST.test(host)) errors.host = 'Enter a name or address, such as 192.168.1.20.';
  if (!share) errors.share = 'Enter the name of the shared folder.';
  else if (shareField && shareField.toLowerCase() !== share.toLowerCase()) {
    errors.share = `The address above already names the share "${share}".`;
  }
  if (!share || errors.host || errors.share) return { errors };

  return {
    place: { host, share, folder: folders.join('/') },
    user: form.user.trim() || userInAddress.replace(';', '\\'),
  };
}

/** Hosts and shares ignore case, so one share typed twice is one source. */
export const uriOf = ({ host, share, folder }: SharePlace) =>
  [`smb://${host}/${share}`.toLowerCase(), folder].filter(Boolean).join('/');

export const folderOf = (uri: string) => uri.split('/').slice(4).join('/');

/** Splits Windows' `DOMAIN\user`. */
export function accountOf(user: string) {
  const at = user.indexOf('\\');
  return { domain: user.slice(0, Math.max(0, at)), user: user.slice(at + 1) };
}
