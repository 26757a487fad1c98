import { useRef, useState } from 'react';
import type { SourceAddress } from '../storage/sources';
import { causeOf } from '../tasks/notices';
import { readShareForm, type ShareForm, type ShareFormErrors } from '../tasks/shareAddress';
import { LocalNetworkDenied } from '../tasks/shares';
import { useServices } from './services';

export { NEEDS_PHONE_APP } from '../tasks/shares';
export type { ShareForm, SourceAddress };

interface Progress {
  connecting?: boolean;
  errors?: ShareFormErrors;
  failure?: { text: string; needsPermission: boolean };
}

const EMPTY: ShareForm = { host: '', share: '', user: '', password: '' };

/** The draft of a new share. It outlasts Cancel, so that nothing has to be typed twice. */
export function useShareForm(onAdd: (address: SourceAddress) => Promise<unknown>) {
  const { shares } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [form, setForm] = useState(EMPTY);
  const [progress, setProgress] = useState<Progress>({});
  const cancels = useRef(0);

  function backToForm() {
    cancels.current++;
    setProgress({});
  }

  function close() {
    backToForm();
    setIsOpen(false);
  }

  async function connect() {
    if (progress.connecting) return;
    const read = readShareForm(form);
    if ('errors' in read) return setProgress(read);
    const cancelsBefore = cancels.current;
    const isCancelled = () => cancels.current !== cancelsBefore;
    setProgress({ connecting: true, failure: progress.failure });
    try {
      const address = await shares.tryLogin(read.place, read.user, form.password);
      if (isCancelled()) return;
      await shares.keepPassword(address, form.password);
      await onAdd(address);
      setForm(EMPTY);
      close();
    } catch (error) {
      if (isCancelled()) return;
      const needsPermission = error instanceof LocalNetworkDenied;
      setProgress({ failure: { text: causeOf(error), needsPermission } });
    }
  }

  return {
    ...progress,
    supported: shares.supported,
    openPermissions: shares.openPermissions,
    isOpen,
    form,
    open: () => setIsOpen(true),
    close,
    backToForm,
    edit(field: keyof ShareForm, text: string) {
      setForm(draft => ({ ...draft, [field]: text }));
      setProgress(last => ({ ...last, errors: { ...last.errors, [field]: undefined } }));
    },
    connect,
  };
}
