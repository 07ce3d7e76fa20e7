import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export function ErrorText({children, testID}: {children: string | undefined; testID?: string}) {
  useAnnouncement(children);
  return children ? (
    <Text role="alert" aria-live="polite" tone="danger" testID={testID}>
      {children}
    </Text>
  ) : null;
}
