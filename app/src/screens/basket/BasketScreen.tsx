import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function BasketScreen() {
  return (
    <Screen title="BasketScreen" place="tab">
      <Loading />
    </Screen>
  );
}
