import type {SharePng} from '../types/device';

export const sharePng: SharePng = async ({dataUri, name}) => {
  Object.assign(document.createElement('a'), {href: dataUri, download: `${name}.png`}).click();
};
