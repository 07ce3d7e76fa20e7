import {useState} from 'react';
import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import type {Session} from './useSession';

/** It stays until it is used, so that the form does not move at the first keystroke. */
export function RestoreOffer({session: {lastTyped, edit}}: {session: Session}) {
  const [isUsed, setUsed] = useState(false);
  if (!lastTyped || isUsed) return null;
  const restore = () => {
    edit.replace(() => lastTyped);
    setUsed(true);
  };
  return (
    <Banner action={<Button kind="bare" label="Restore" testID="restore" onPress={restore} />}>
      Your numbers from last time
    </Banner>
  );
}
