import { Screen } from '../../navigation/Screen';
import { Loading } from '../../ui/Loading';

export function ComparisonScreen() {
  return (
    <Screen title="ComparisonScreen" place="pushed">
      <Loading />
    </Screen>
  );
}
