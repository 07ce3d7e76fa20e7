import {Banner} from '../../component/controls/Banner';
import {Button} from '../../component/controls/Button';
import type {Session} from './useSession';

export function UndoBanner({
  session: {undo, edit},
  source,
}: {
  session: Session;
  source: 'rows' | 'solve';
}) {
  if (undo?.source !== source) return null;
  const button = (
    <Button
      kind="bare"
      label="Undo"
      testID="undo"
      onPress={() => edit.replace(() => undo.before)}
    />
  );
  return <Banner action={button}>{undo.message}</Banner>;
}
