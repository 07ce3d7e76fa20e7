import {Live} from './Live';
import {Text} from './Text';

interface Props {
  readonly children: string | undefined;
  readonly isSmall?: boolean;
  readonly testID?: string;
}

export const ErrorText = ({children, isSmall, testID}: Props) =>
  children ? (
    <Live speech={children}>
      <Text role="alert" variant={isSmall ? 'small' : 'body'} tone="danger" testID={testID}>
        {children}
      </Text>
    </Live>
  ) : null;
