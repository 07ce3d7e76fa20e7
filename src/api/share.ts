import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {SharePng, ShareText} from '../types/device';

export const sharePng: SharePng = async ({dataUri, name}) => {
  await Share.open({
    url: dataUri,
    type: 'image/png',
    // Android adds the extension itself.
    filename: Platform.OS === 'android' ? name : `${name}.png`,
    useInternalStorage: true,
    failOnCancel: false,
  });
};

export const shareText: ShareText = async message => {
  await Share.open({message, failOnCancel: false});
  return 'shared';
};
