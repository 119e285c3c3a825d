import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function DealsScreen() {
  return (
    <Screen title="DealsScreen" place="tab">
      <Loading />
    </Screen>
  );
}
