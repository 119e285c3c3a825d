import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function WatchedMatchesScreen() {
  return (
    <Screen title="WatchedMatchesScreen" place="pushed">
      <Loading />
    </Screen>
  );
}
