import { captureRef } from 'react-native-view-shot';

const FILE_NAME = 'lampstep.png';

const download = base64 =>
  Object.assign(document.createElement('a'), {
    href: `data:image/png;base64,${base64}`,
    download: FILE_NAME,
  }).click();

/** Shares a picture of a view where the browser can, and else downloads it. */
export const shareView = async (view, message) => {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
  const shared = {
    text: message,
    files: [new File([bytes], FILE_NAME, { type: 'image/png' })],
  };
  if (!navigator.canShare?.(shared)) {
    download(base64);
    return;
  }
  await navigator.share(shared).catch(error => {
    // Anything but the learner's own cancelling is the browser's refusal.
    if (error.name !== 'AbortError') {
      download(base64);
    }
  });
};
