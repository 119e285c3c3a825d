import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function StoreDetailScreen() {
  return (
    <Screen title="StoreDetailScreen" place="pushed">
      <Loading />
    </Screen>
  );
}
