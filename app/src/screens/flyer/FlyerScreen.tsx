import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function FlyerScreen() {
  return (
    <Screen title="FlyerScreen" place="pushed">
      <Loading />
    </Screen>
  );
}
