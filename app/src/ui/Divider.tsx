import { View } from 'react-native';
import { useColours } from './theme';

export function Divider() {
  const colours = useColours();
  return <View style={{ height: 1, backgroundColor: colours.line }} />;
}
