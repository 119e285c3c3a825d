import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function ListScreen() {
  return (
    <Screen title="ListScreen" place="tab">
      <Loading />
    </Screen>
  );
}
