/** Written by buildViewerPage.ts whenever Metro starts. */
export const VIEWER_ASSET_ID: number = require('./dist/viewer.html');
