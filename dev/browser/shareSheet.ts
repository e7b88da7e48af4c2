import type { ShareSheet } from '@/platform/ShareSheet';

/** Shows what a phone's share sheet would receive, in a dialog. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareLink({ title, link }) {
      const dialog = document.createElement('dialog');
      dialog.ariaLabel = 'Share sheet';
      dialog.innerText = `${title}\n${link}`;
      dialog.style.cssText =
        'margin: auto 12px 24px; width: auto; padding: 20px; border-radius: 20px; font: 15px/1.5 system-ui; overflow-wrap: anywhere';
      dialog.addEventListener('click', () => dialog.close());
      document.body.append(dialog);
      dialog.showModal();

      return new Promise((resolve) => {
        dialog.addEventListener('close', () => resolve(dialog.remove()));
      });
    },
  };
}
