import type {SharePng, ShareText} from '../types/device';

export const sharePng: SharePng = async ({dataUri, name}) => {
  Object.assign(document.createElement('a'), {href: dataUri, download: `${name}.png`}).click();
};

export const shareText: ShareText = async text => {
  await navigator.clipboard.writeText(text);
  return 'copied';
};
