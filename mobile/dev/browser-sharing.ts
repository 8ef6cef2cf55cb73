import type { Sharing } from '../src/device/sharing';

function linkTo(content: string, type: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));
  link.target = '_blank';
  return link;
}

/** A browser has no share sheet: a CSV is downloaded, and the rest opens in a tab, ready to print. */
export const browserSharing: Sharing = {
  shareText: async (text) => linkTo(text, 'text/plain').click(),
  sharePdf: async ({ html }) => linkTo(html, 'text/html').click(),
  shareCsv: async ({ text, fileName }) => {
    const link = linkTo(text, 'text/csv');
    link.download = fileName;
    link.click();
  },
};
