import type { ViewerFile, ViewerStatus } from '../../documents';
import { renderPdf } from './renderPdf';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

function reportStatus(status: ViewerStatus): void {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(status);
  else window.parent.postMessage(status, '*');
}

function reportFailure(error: Error): void {
  reportStatus(error.name === 'PasswordException' ? 'passwordRequired' : 'failed');
}

function renderImage({ contentType, base64, name }: ViewerFile): Promise<void> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.alt = name;
    image.onload = () => resolve();
    image.onerror = () => reject(new Error(`Cannot decode image: contentType=${contentType}`));
    image.src = `data:${contentType};base64,${base64}`;
    document.body.append(image);
  });
}

async function renderFile(file: ViewerFile): Promise<void> {
  if (file.contentType === 'application/pdf') await renderPdf(file.base64, reportFailure);
  else await renderImage(file);
  reportStatus('rendered');
}

// Android dispatches the message on `document` without bubbling, so `window` must capture it.
window.addEventListener(
  'message',
  ({ data }: MessageEvent<string>) => {
    renderFile(JSON.parse(data) as ViewerFile).catch(reportFailure);
  },
  { capture: true, once: true },
);
