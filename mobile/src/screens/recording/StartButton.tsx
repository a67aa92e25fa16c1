import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/common/Button';

/** Home's main action. */
export function StartButton() {
  const navigation = useNavigation();
  return <Button label="Start" icon="play" size="large" onPress={() => navigation.navigate('Record')} />;
}
