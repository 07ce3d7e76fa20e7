import {useState} from 'react';
import {shareText} from '../../api/share';
import {ErrorText} from '../../component/controls/ErrorText';

/** Shares text about something, and says how that ended for as long as the thing stays the same. */
export function useShare(about: unknown, textOf: () => string) {
  const [shared, setShared] = useState<{about: unknown; ending: 'shared' | 'copied' | 'failed'}>();
  const ending = shared && shared.about === about ? shared.ending : undefined;
  return {
    isCopied: ending === 'copied',
    share: async () =>
      setShared({about, ending: await shareText(textOf()).catch(() => 'failed' as const)}),
    shareError: (
      <ErrorText testID="error-share">
        {ending === 'failed' ? 'The text could not be shared. Try again.' : undefined}
      </ErrorText>
    ),
  };
}
