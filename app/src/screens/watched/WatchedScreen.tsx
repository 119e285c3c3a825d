import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function WatchedScreen() {
  return (
    <Screen title="WatchedScreen" place="tab">
      <Loading />
    </Screen>
  );
}
