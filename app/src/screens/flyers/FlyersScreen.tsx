import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function FlyersScreen() {
  return (
    <Screen title="FlyersScreen" place="tab">
      <Loading />
    </Screen>
  );
}
