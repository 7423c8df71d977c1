import { reloadAppAsync } from 'expo';
import { Frame } from '../../components/frame/Frame';
import { Button } from '../../components/ui/Button';
import { Placeholder } from '../../components/ui/Placeholder';
import { RecordsUnavailable } from '../../db/sql';

const GENERAL_ADVICE =
  'The device may be out of space, or the file may be damaged. Free some space and try again.';

export function CannotStartScreen({ cause }: { cause: unknown }) {
  const reason = cause instanceof RecordsUnavailable ? cause.message : GENERAL_ADVICE;
  return (
    <Frame footer={<Button label="Try again" onPress={reloadAppAsync} />}>
      <Placeholder
        icon="info"
        title="HookReady cannot open your records"
        detail={`${reason} Nothing has been erased.`}
      />
    </Frame>
  );
}
