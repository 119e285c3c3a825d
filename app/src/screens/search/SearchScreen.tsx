import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function SearchScreen() {
  return (
    <Screen title="SearchScreen" place="pushed">
      <Loading />
    </Screen>
  );
}
