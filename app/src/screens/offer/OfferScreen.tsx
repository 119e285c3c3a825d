import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function OfferScreen() {
  return (
    <Screen title="OfferScreen" place="pushed">
      <Loading />
    </Screen>
  );
}
