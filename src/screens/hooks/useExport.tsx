import {useRef, useState} from 'react';
import type {View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {sharePng} from '../../api/share';
import {Button} from '../../component/controls/Button';
import {ErrorText} from '../../component/controls/ErrorText';

/** A button that exports the view given `pictureRef` as a PNG, and the message for a failure. */
export function useExport(name: string, isReady: boolean) {
  const pictureRef = useRef<View>(null);
  const [error, setError] = useState<string>();

  async function exportPicture() {
    setError(undefined);
    try {
      await sharePng({
        name,
        dataUri: await captureRef(pictureRef, {format: 'png', result: 'data-uri'}),
      });
    } catch {
      setError('The picture could not be exported. Try again.');
    }
  }

  return {
    pictureRef,
    exportButton: (
      <Button label="Export PNG" testID="export" disabled={!isReady} onPress={exportPicture} />
    ),
    exportError: <ErrorText testID="error-export">{error}</ErrorText>,
  };
}
