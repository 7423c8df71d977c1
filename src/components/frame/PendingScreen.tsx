import { Loading, Placeholder } from '../ui/Placeholder';
import { Screen } from './Screen';

/** A screen whose subject is still loading, or turned out not to exist. */
export function PendingScreen({ title, missing }: { title: string; missing: boolean }) {
  return (
    <Screen title={title}>
      {missing ? (
        <Placeholder
          icon="info"
          title="Not found"
          detail="It may have been deleted. Go back to see what is there."
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
