const LOCK = 'kadebook-database';
// A page that was just reloaded may hold the lock for a moment.
const PATIENCE_MS = 400;

/** A browser lets one tab open the database. Any other says so, and starts when that tab closes. */
export function inOneTabOnly(run: () => void): void {
  const notice = document.createElement('p');
  notice.style.cssText = 'position: fixed; top: 30%; padding: 24px; font: 17px/1.5 sans-serif';
  const say = (message: string): void => {
    notice.textContent = message;
    document.body.append(notice);
  };

  if (!isSecureContext)
    return say('The preview can store records only on localhost or over https.');

  const waiting = setTimeout(
    () => say('Kadebook is open in another tab. Close that tab, and this one will start.'),
    PATIENCE_MS,
  );
  void navigator.locks.request(LOCK, () => {
    clearTimeout(waiting);
    notice.remove();
    run();
    // Never settles, so the lock is held until the tab goes.
    return new Promise(() => undefined);
  });
}
