const LOST_THE_APP = 'milkmark-opened-elsewhere';

/**
 * A phone runs one copy of the app, and the database's queue relies on that. So the newest tab
 * takes the app over, and the one that had it stands down.
 */
export function inOnlyTab(start: () => void): void {
  if (sessionStorage.getItem(LOST_THE_APP)) {
    sessionStorage.removeItem(LOST_THE_APP);
    document.body.className = 'elsewhere';
    document.body.textContent = 'Milkmark is open in another tab. Reload to use it here.';
    return;
  }

  navigator.locks
    .request('milkmark', { steal: true }, () => new Promise(() => queueMicrotask(start)))
    .catch(() => {
      sessionStorage.setItem(LOST_THE_APP, 'yes');
      location.reload();
    });
}
